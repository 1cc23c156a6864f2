import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import AppProviders from '@/context/AppProviders';

const routeContext = require.context('./app');

/** Registers the root component. An entry point must call this synchronously. */
export function registerApp({ dependencies, services }) {
	preventAutoHideAsync();

	registerRootComponent(function App() {
		return (
			<AppProviders dependencies={dependencies} services={services}>
				<ExpoRoot context={routeContext} />
			</AppProviders>
		);
	});
}
