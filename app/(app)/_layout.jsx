import { Stack, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { HEADERLESS_OPTIONS, SHEET_OPTIONS, STACK_OPTIONS } from '@/components/shell/stackOptions';
import { useServices } from '@/context/DependenciesProvider';

export const unstable_settings = { anchor: '(tabs)' };

const getScreenOptions = ({ route }) =>
	route.name.startsWith('forms/') ? SHEET_OPTIONS : STACK_OPTIONS;

export default function SignedInLayout() {
	const router = useRouter();
	const { reminders } = useServices();

	useEffect(
		() => reminders.subscribeToOpenRequests((route) => router.navigate(route)),
		[reminders, router],
	);

	return (
		<Stack screenOptions={getScreenOptions}>
			<Stack.Screen name="(tabs)" options={HEADERLESS_OPTIONS} />
		</Stack>
	);
}
