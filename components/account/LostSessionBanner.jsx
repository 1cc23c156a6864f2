import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useSessionState } from '@/hooks/useSessionState';

export default function LostSessionBanner() {
	const { t } = useTranslation();
	const router = useRouter();
	const { isAuthLost } = useSessionState();
	if (!isAuthLost) return null;

	return (
		<Banner
			tone="warning"
			icon="key"
			title={t('auth.lostSession.title')}
			message={t('auth.lostSession.message')}
		>
			<Button
				label={t('auth.lostSession.action')}
				onPress={() => router.navigate('/lost-session')}
			/>
		</Banner>
	);
}
