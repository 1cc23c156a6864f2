import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { HEADERLESS_OPTIONS, STACK_OPTIONS } from '@/components/shell/stackOptions';
import LoadError from '@/components/ui/LoadError';
import Screen from '@/components/ui/Screen';
import { useServices } from '@/context/DependenciesProvider';
import { useSessionState } from '@/hooks/useSessionState';

/** Exposes only the routes that the session's status allows. */
export default function SessionNavigator() {
	const { session } = useServices();
	const { status } = useSessionState();

	useEffect(() => {
		if (status !== 'loading') hideSplashScreen();
	}, [status]);

	if (status === 'loading') return null;
	if (status === 'failed') {
		return (
			<Screen hasHeader={false}>
				<LoadError onRetry={session.loadSession} />
			</Screen>
		);
	}

	return (
		<Stack screenOptions={STACK_OPTIONS}>
			<Stack.Protected guard={status === 'ready'}>
				<Stack.Screen name="(app)" options={HEADERLESS_OPTIONS} />
			</Stack.Protected>
			<Stack.Protected guard={status === 'signedOut'}>
				<Stack.Screen name="(auth)" options={HEADERLESS_OPTIONS} />
			</Stack.Protected>
			<Stack.Protected guard={status === 'restoring'}>
				<Stack.Screen name="restore" options={HEADERLESS_OPTIONS} />
			</Stack.Protected>
			<Stack.Protected guard={status === 'onboarding'}>
				<Stack.Screen name="onboarding" options={HEADERLESS_OPTIONS} />
			</Stack.Protected>
		</Stack>
	);
}
