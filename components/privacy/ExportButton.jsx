import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import ErrorText from '@/components/ui/ErrorText';
import { getErrorText } from '@/lib/errorMessages';

/** Exports `scope`. The buttons share one `mutation`, because only one share sheet can be open. */
export default function ExportButton({ scope, mutation }) {
	const { t } = useTranslation();
	const isLatestExport = mutation.variables === scope;

	return (
		<>
			{isLatestExport && mutation.isError && (
				<ErrorText message={getErrorText(mutation.error, 'dataExport.error')} />
			)}
			<Button
				label={t(`dataExport.actions.${scope}`)}
				variant="secondary"
				isBusy={isLatestExport && mutation.isPending}
				disabled={mutation.isPending}
				onPress={() => mutation.mutate(scope)}
			/>
		</>
	);
}
