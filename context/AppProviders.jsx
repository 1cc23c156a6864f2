import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';

import DependenciesProvider from '@/context/DependenciesProvider';
import QueryProvider from '@/context/QueryProvider';
import { i18n } from '@/locales';

/** Wraps the router. The services run for as long as it is mounted. */
export default function AppProviders({ dependencies, services, children }) {
	useEffect(() => {
		services.start();
		return () => void services.stop();
	}, [services]);

	return (
		<DependenciesProvider dependencies={dependencies} services={services}>
			<I18nextProvider i18n={i18n}>
				<QueryProvider>{children}</QueryProvider>
			</I18nextProvider>
		</DependenciesProvider>
	);
}
