import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useServices } from '@/context/DependenciesProvider';
import { useSyncState } from '@/hooks/account';
import { useNow } from '@/hooks/useNow';
import { formatRelativeDateTime } from '@/lib/format';

const ICON_BY_STATUS = {
	pending: { name: 'cloud-upload-outline', tone: 'warning' },
	outdated: { name: 'cloud-offline-outline', tone: 'warning' },
	restoring: { name: 'cloud-download-outline', tone: 'muted' },
	running: { name: 'sync-outline', tone: 'muted' },
	synced: { name: 'cloud-done-outline', tone: 'success' },
};

function getSyncStatus({ pendingCount, errorCode, restore, isRunning }) {
	if (pendingCount > 0) return 'pending';
	if (errorCode) return 'outdated';
	if (restore) return 'restoring';
	return isRunning ? 'running' : 'synced';
}

export default function SyncStatusCard() {
	const { t } = useTranslation();
	const { sync } = useServices();
	const now = useNow();
	const syncState = useSyncState();
	const { pendingCount, errorCode, lastSuccessAt, restore, isRunning } = syncState;
	const status = getSyncStatus(syncState);

	return (
		<Card>
			<View className="flex-row items-center gap-3">
				<Icon {...ICON_BY_STATUS[status]} size={28} />
				<View accessible className="flex-1">
					<Text variant="label">{t(`sync.status.${status}`, { count: pendingCount })}</Text>
					{lastSuccessAt ? (
						<Text variant="caption" tone="muted">
							{t('sync.lastSuccess', { dateTime: formatRelativeDateTime(lastSuccessAt, now) })}
						</Text>
					) : null}
				</View>
			</View>
			{restore && <Text>{t('sync.restore.progress', { count: restore.recordCount })}</Text>}
			{errorCode && <Text>{t(`sync.causes.${errorCode}`)}</Text>}
			<Button
				label={t(errorCode ? 'common.retry' : 'sync.syncNow')}
				variant="secondary"
				isBusy={isRunning}
				onPress={sync.retryNow}
			/>
		</Card>
	);
}
