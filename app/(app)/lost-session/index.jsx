import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import CredentialsForm from '@/components/account/CredentialsForm';
import SignOutButton from '@/components/account/SignOutButton';
import Screen from '@/components/ui/Screen';
import SectionTitle from '@/components/ui/SectionTitle';
import Text from '@/components/ui/Text';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSessionState } from '@/hooks/useSessionState';

export default function LostSessionScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const closeScreen = useCloseScreen();
	const { email: accountEmail } = useSessionState();

	return (
		<Screen title={t('auth.lostSession.action')}>
			<Text>{t('auth.lostSession.message')}</Text>
			<CredentialsForm
				action="signIn"
				defaultEmail={accountEmail}
				onSuccess={closeScreen}
				onForgotPassword={(email) =>
					router.navigate({ pathname: '/lost-session/reset-password', params: { email } })
				}
			/>
			<SectionTitle>{t('auth.lostSession.clearTitle')}</SectionTitle>
			<Text>{t('auth.lostSession.clearMessage')}</Text>
			<SignOutButton label={t('auth.lostSession.clearAction')} />
		</Screen>
	);
}
