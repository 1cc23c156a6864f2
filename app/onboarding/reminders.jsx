import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import OnboardingStep from '@/components/account/OnboardingStep';
import ReminderPermissionBanner from '@/components/reminders/ReminderPermissionBanner';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useOnboarding } from '@/context/OnboardingProvider';
import { useCompleteOnboarding } from '@/hooks/account';
import { useReminderPermissionQuery } from '@/hooks/reminders';

export default function RemindersStepScreen() {
	const { t } = useTranslation();
	const { identity, hasAcceptedTerms } = useOnboarding();
	const isGranted = useReminderPermissionQuery().data === 'granted';
	const onboardingMutation = useCompleteOnboarding();

	// A deep link to this step must not record a consent that was never given.
	if (!identity || !hasAcceptedTerms) return <Redirect href="/onboarding" />;

	return (
		<OnboardingStep stepNumber={3} title={t('auth.onboarding.remindersTitle')}>
			<Text>{t('auth.onboarding.remindersMessage')}</Text>
			<ReminderPermissionBanner />
			{isGranted && (
				<Banner
					tone="success"
					icon="checkmark-circle"
					message={t('auth.onboarding.remindersReady')}
				/>
			)}
			<Button
				label={t(isGranted ? 'auth.onboarding.finish' : 'auth.onboarding.finishWithoutPermission')}
				variant={isGranted ? 'primary' : 'plain'}
				isBusy={onboardingMutation.isPending}
				onPress={() => onboardingMutation.mutate(identity)}
			/>
		</OnboardingStep>
	);
}
