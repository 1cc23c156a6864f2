import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import CredentialsForm from '@/components/account/CredentialsForm';
import Screen from '@/components/ui/Screen';

export default function SignInScreen() {
	const { t } = useTranslation();
	const router = useRouter();

	return (
		<Screen title={t('auth.signIn.title')}>
			<CredentialsForm
				action="signIn"
				onForgotPassword={(email) =>
					router.navigate({ pathname: '/reset-password', params: { email } })
				}
			/>
		</Screen>
	);
}
