import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IdentityFields from '@/components/account/IdentityFields';
import OnboardingStep from '@/components/account/OnboardingStep';
import SignOutButton from '@/components/account/SignOutButton';
import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';
import { useOnboarding } from '@/context/OnboardingProvider';
import { useNow } from '@/hooks/useNow';
import { useSessionState } from '@/hooks/useSessionState';
import { createIdentitySchema } from '@/schemas/profile';

export default function IdentityStepScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const now = useNow();
	const { email } = useSessionState();
	const { setIdentity } = useOnboarding();
	const form = useForm({
		resolver: zodResolver(createIdentitySchema(now)),
		defaultValues: { displayName: '', birthYear: '' },
	});

	function finishStep(identity) {
		setIdentity(identity);
		router.navigate('/onboarding/terms');
	}

	return (
		<OnboardingStep stepNumber={1} title={t('auth.onboarding.identityTitle')}>
			<FormProvider {...form}>
				<IdentityFields />
			</FormProvider>
			<Button label={t('auth.onboarding.continue')} onPress={form.handleSubmit(finishStep)} />
			<View className="pt-2">
				<Text variant="caption" tone="muted" className="text-center">
					{t('auth.onboarding.account', { email })}
				</Text>
				<SignOutButton variant="plain" />
			</View>
		</OnboardingStep>
	);
}
