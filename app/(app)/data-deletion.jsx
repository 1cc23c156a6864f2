import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import DestructiveRequestButton from '@/components/account/DestructiveRequestButton';
import TextList from '@/components/account/TextList';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useRequestDataDeletion } from '@/hooks/account';

export default function DataDeletionScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const deletionMutation = useRequestDataDeletion();

	return (
		<Screen title={t('privacy.deletion.title')}>
			<Card>
				<Text role="heading" variant="heading">
					{t('privacy.deletion.consequencesTitle')}
				</Text>
				<TextList textKey="privacy.deletion.consequences" />
			</Card>
			<Button
				icon="download-outline"
				label={t('privacy.deletion.exportFirst')}
				variant="secondary"
				onPress={() => router.navigate('/data-export')}
			/>
			<DestructiveRequestButton mutation={deletionMutation} textKey="privacy.deletion" />
		</Screen>
	);
}
