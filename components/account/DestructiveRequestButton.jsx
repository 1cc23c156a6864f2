import { useTranslation } from 'react-i18next';

import RequestErrorBanner from '@/components/account/RequestErrorBanner';
import Button from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';

/**
 * Runs `mutation` after a confirmation, and shows its failure.
 *
 * @param {string} props.textKey - The locale key that holds `action`, `errorTitle` and the options
 *   of the `confirmation`.
 */
export default function DestructiveRequestButton({ mutation, textKey }) {
	const { t } = useTranslation();
	const requestConfirmation = useConfirmation();
	const { action, errorTitle, confirmation } = t(textKey, { returnObjects: true });

	async function confirmRequest() {
		if (await requestConfirmation({ ...confirmation, isDestructive: true })) mutation.mutate();
	}

	return (
		<>
			<RequestErrorBanner title={errorTitle} error={mutation.error} />
			<Button
				label={action}
				variant="dangerSecondary"
				isBusy={mutation.isPending}
				onPress={confirmRequest}
			/>
		</>
	);
}
