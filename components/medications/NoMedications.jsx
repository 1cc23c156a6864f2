import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';

export default function NoMedications() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<EmptyState
			icon="medkit-outline"
			title={t('today.empty.title')}
			message={t('today.empty.message')}
		>
			<Button
				label={t('today.empty.action')}
				onPress={() => router.navigate('/forms/medication')}
			/>
		</EmptyState>
	);
}
