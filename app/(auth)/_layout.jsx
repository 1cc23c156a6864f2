import { Stack } from 'expo-router';

import { HEADERLESS_OPTIONS, STACK_OPTIONS } from '@/components/shell/stackOptions';

export const unstable_settings = { anchor: 'welcome' };

export default function SignedOutLayout() {
	return (
		<Stack screenOptions={STACK_OPTIONS}>
			<Stack.Screen name="welcome" options={HEADERLESS_OPTIONS} />
		</Stack>
	);
}
