import { Stack } from 'expo-router';

import { STACK_OPTIONS } from '@/components/shell/stackOptions';
import OnboardingProvider from '@/context/OnboardingProvider';

export default function OnboardingLayout() {
	return (
		<OnboardingProvider>
			<Stack screenOptions={STACK_OPTIONS} />
		</OnboardingProvider>
	);
}
