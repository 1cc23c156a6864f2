import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useDependencies } from '@/context/DependenciesProvider';

/** The error boundary of a layout. `retry` mounts its navigator again, on the first screen. */
export default function ErrorScreen({ error, retry }) {
	const { t } = useTranslation();
	const { crashReporter } = useDependencies();

	useEffect(() => {
		crashReporter.reportError(error);
		hideSplashScreen();
	}, [crashReporter, error]);

	return (
		<ScrollView
			className="bg-background"
			contentContainerClassName="grow justify-center px-4 py-12"
		>
			<EmptyState
				icon="alert-circle-outline"
				title={t('common.crash.title')}
				message={t('common.crash.message')}
			>
				<Button label={t('common.notFound.action')} onPress={retry} />
			</EmptyState>
		</ScrollView>
	);
}
