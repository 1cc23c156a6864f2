import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import OnboardingStep from '@/components/account/OnboardingStep';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useOnboarding } from '@/context/OnboardingProvider';
import { useCompleteOnboarding } from '@/hooks/account';

export default function RemindersStepScreen() {
	const { t } = useTranslation();
	const { identity, hasAcceptedTerms } = useOnboarding();
	const onboardingMutation = useCompleteOnboarding();

	// A deep link to this step must not record a consent that was never given.
	if (!identity || !hasAcceptedTerms) return <Redirect href="/onboarding" />;

	return (
		<OnboardingStep stepNumber={3} title={t('auth.onboarding.remindersTitle')}>
			<Text>{t('auth.onboarding.remindersMessage')}</Text>
			<Button
				label={t('auth.onboarding.finish')}
				isBusy={onboardingMutation.isPending}
				onPress={() => onboardingMutation.mutate(identity)}
			/>
		</OnboardingStep>
	);
}
