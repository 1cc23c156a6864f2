import { useTranslation } from 'react-i18next';

import CredentialsForm from '@/components/account/CredentialsForm';
import PrivacyNoticeButton from '@/components/privacy/PrivacyNoticeButton';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';

export default function SignUpScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t('auth.signUp.title')}>
			<Text>{t('auth.signUp.introduction')}</Text>
			<CredentialsForm action="signUp" />
			<PrivacyNoticeButton />
		</Screen>
	);
}
