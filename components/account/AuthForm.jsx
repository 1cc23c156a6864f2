import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import RequestErrorBanner from '@/components/account/RequestErrorBanner';
import Button from '@/components/ui/Button';

/**
 * Lays out the fields in `children`, the server's refusal and the submit button.
 *
 * @param {object} props.submission - The result of `useFormSubmission` for `form`.
 */
export default function AuthForm({ form, submission, submitLabel, errorTitle, children }) {
	const { t } = useTranslation();
	const { submitForm, isSubmitting, submitError } = submission;

	return (
		<FormProvider {...form}>
			<View className="gap-4 pt-2">
				{children}
				<RequestErrorBanner title={errorTitle} error={submitError} />
				<Button
					label={submitError ? t('common.retry') : submitLabel}
					isBusy={isSubmitting}
					onPress={submitForm}
				/>
			</View>
		</FormProvider>
	);
}
