import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import SignOutButton from '@/components/account/SignOutButton';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useServices } from '@/context/DependenciesProvider';
import { useSyncState } from '@/hooks/account';
import { usePalette } from '@/hooks/usePalette';

export default function RestoreScreen() {
	const { t } = useTranslation();
	const { sync } = useServices();
	const palette = usePalette();
	const { restore, errorCode, isRunning } = useSyncState();
	const hasFailed = errorCode !== null && !isRunning;

	return (
		<Screen hasHeader={false}>
			<View className="grow justify-center">
				<EmptyState
					icon="cloud-download-outline"
					title={t('sync.restore.title')}
					message={t('sync.restore.message')}
				>
					{hasFailed ? (
						<>
							<Banner
								tone="danger"
								icon="alert-circle"
								title={t('sync.restore.errorTitle')}
								message={t([`sync.restore.causes.${errorCode}`, 'sync.restore.causes.unknown'])}
							/>
							<Button label={t('common.retry')} onPress={sync.retryNow} />
						</>
					) : (
						<>
							<ActivityIndicator size="large" color={palette.tint} aria-hidden />
							<Text variant="label" aria-live="polite" className="text-center">
								{t('sync.restore.progress', { count: restore?.recordCount ?? 0 })}
							</Text>
						</>
					)}
				</EmptyState>
			</View>
			<SignOutButton variant="plain" />
		</Screen>
	);
}
