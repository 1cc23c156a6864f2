import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import AuthForm from '@/components/account/AuthForm';
import EmailField from '@/components/account/EmailField';
import TextField from '@/components/fields/TextField';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { useServices } from '@/context/DependenciesProvider';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@/schemas/credentials';

/**
 * The email and password form. On success, the session's new status replaces the screen.
 *
 * @param {'signIn' | 'signUp'} props.action - The session method that receives the credentials.
 * @param {Function} [props.onSuccess] - For a screen that the status does not replace.
 * @param {(email: string) => void} [props.onForgotPassword] - Adds the password reset button.
 */
export default function CredentialsForm({
	action,
	defaultEmail = '',
	onSuccess,
	onForgotPassword,
}) {
	const { t } = useTranslation();
	const { session } = useServices();
	const [isPasswordVisible, setIsPasswordVisible] = useState(false);
	const isSignUp = action === 'signUp';
	const form = useForm({
		resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
		defaultValues: { email: defaultEmail, password: '' },
	});
	const submission = useFormSubmission(form, async (credentials) => {
		// The keyboard would cover the server's refusal.
		Keyboard.dismiss();
		await session[action](credentials);
		onSuccess?.();
	});

	return (
		<>
			<AuthForm
				form={form}
				submission={submission}
				submitLabel={t(`auth.${action}.title`)}
				errorTitle={t(`auth.${action}.errorTitle`)}
			>
				<EmailField
					textContentType="username"
					enterKeyHint="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus('password')}
				/>
				<TextField
					name="password"
					label={t('auth.password')}
					hint={isSignUp ? t('auth.signUp.passwordHint', { minLength: MIN_PASSWORD_LENGTH }) : null}
					secureTextEntry={!isPasswordVisible}
					autoComplete={isSignUp ? 'new-password' : 'current-password'}
					autoCapitalize="none"
					autoCorrect={false}
					enterKeyHint="done"
					onSubmitEditing={submission.submitForm}
					accessory={
						<IconButton
							icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
							label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
							onPress={() => setIsPasswordVisible(!isPasswordVisible)}
						/>
					}
				/>
			</AuthForm>
			{onForgotPassword && (
				<Button
					label={t('auth.signIn.forgotPassword')}
					variant="plain"
					onPress={() => onForgotPassword(form.getValues('email'))}
				/>
			)}
		</>
	);
}
