import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import AuthForm from '@/components/account/AuthForm';
import EmailField from '@/components/account/EmailField';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useServices } from '@/context/DependenciesProvider';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { passwordResetSchema } from '@/schemas/credentials';

/** Serves two routes: one for a signed-out patient, and one for a lost session. */
export default function PasswordResetScreen() {
	const { t } = useTranslation();
	const { session } = useServices();
	const closeScreen = useCloseScreen();
	const { email: defaultEmail = '' } = useLocalSearchParams();
	const [recipient, setRecipient] = useState(null);
	const form = useForm({
		resolver: zodResolver(passwordResetSchema),
		defaultValues: { email: defaultEmail },
	});
	const submission = useFormSubmission(form, async ({ email }) => {
		Keyboard.dismiss();
		await session.resetPassword(email);
		setRecipient(email);
	});

	if (recipient) {
		return (
			<Screen title={t('auth.passwordReset.title')}>
				<EmptyState
					icon="mail-outline"
					title={t('auth.passwordReset.sentTitle')}
					message={t('auth.passwordReset.sentMessage', { email: recipient })}
				>
					<Button label={t('auth.passwordReset.backToSignIn')} onPress={closeScreen} />
				</EmptyState>
			</Screen>
		);
	}

	return (
		<Screen title={t('auth.passwordReset.title')}>
			<Text>{t('auth.passwordReset.introduction')}</Text>
			<AuthForm
				form={form}
				submission={submission}
				submitLabel={t('auth.passwordReset.submit')}
				errorTitle={t('auth.passwordReset.errorTitle')}
			>
				<EmailField enterKeyHint="send" onSubmitEditing={submission.submitForm} />
			</AuthForm>
		</Screen>
	);
}
