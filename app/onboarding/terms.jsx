import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DisclaimerCard from '@/components/account/DisclaimerCard';
import OnboardingStep from '@/components/account/OnboardingStep';
import CheckboxField from '@/components/fields/CheckboxField';
import PrivacyNoticeButton from '@/components/privacy/PrivacyNoticeButton';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ErrorText from '@/components/ui/ErrorText';
import Text from '@/components/ui/Text';
import { useOnboarding } from '@/context/OnboardingProvider';
import { termsSchema } from '@/schemas/profile';

export default function TermsStepScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const { setHasAcceptedTerms } = useOnboarding();
	const form = useForm({
		resolver: zodResolver(termsSchema),
		defaultValues: { hasAcceptedDisclaimer: false, hasAcceptedStorage: false },
	});
	const disclaimerError = useFormState({ control: form.control }).errors.hasAcceptedDisclaimer;

	function finishStep() {
		setHasAcceptedTerms(true);
		router.navigate('/onboarding/reminders');
	}

	return (
		<OnboardingStep stepNumber={2} title={t('auth.onboarding.termsTitle')}>
			<FormProvider {...form}>
				<DisclaimerCard>
					<CheckboxField
						name="hasAcceptedDisclaimer"
						label={t('auth.onboarding.disclaimerCheckbox')}
					/>
				</DisclaimerCard>
				<Card>
					<Text role="heading" variant="label">
						{t('auth.onboarding.storageTitle')}
					</Text>
					<Text>{t('auth.onboarding.storageMessage')}</Text>
					<CheckboxField name="hasAcceptedStorage" label={t('auth.onboarding.storageCheckbox')} />
				</Card>
			</FormProvider>
			{/* The first checkbox can be scrolled out of view, so its error is repeated here. */}
			{disclaimerError && (
				<ErrorText message={t('common.validation.summary', { message: disclaimerError.message })} />
			)}
			<Button label={t('auth.onboarding.acceptTerms')} onPress={form.handleSubmit(finishStep)} />
			<PrivacyNoticeButton />
		</OnboardingStep>
	);
}
