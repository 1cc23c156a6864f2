import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';

export default function PrivacyNoticeButton() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<Button
			label={t('privacy.notice.title')}
			variant="plain"
			onPress={() => router.navigate('/privacy')}
		/>
	);
}
