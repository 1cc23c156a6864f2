import { PortalHost } from '@rn-primitives/portal';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import SessionNavigator from '@/components/shell/SessionNavigator';
import { useNavigationTheme } from '@/components/shell/useNavigationTheme';
import ConfirmationProvider from '@/components/ui/ConfirmationProvider';
import ToastHost from '@/components/ui/ToastHost';

export { default as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function ShellLayout() {
	const navigationTheme = useNavigationTheme();

	return (
		<ThemeProvider value={navigationTheme}>
			<KeyboardProvider>
				<StatusBar style="auto" />
				<ConfirmationProvider>
					<SessionNavigator />
				</ConfirmationProvider>
				<PortalHost />
				<ToastHost />
			</KeyboardProvider>
		</ThemeProvider>
	);
}
