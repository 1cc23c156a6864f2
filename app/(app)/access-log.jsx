import { useTranslation } from 'react-i18next';

import RequestErrorBanner from '@/components/account/RequestErrorBanner';
import AccessLogEntry from '@/components/privacy/AccessLogEntry';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListScreen from '@/components/ui/ListScreen';
import LoadingCards from '@/components/ui/LoadingCards';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useAccessLogQuery } from '@/hooks/pharmacy';
import { useNow } from '@/hooks/useNow';
import { ACCESS_LOG_LIMIT } from '@/services/pharmacy';

export default function AccessLogScreen() {
	const { t } = useTranslation();
	const now = useNow();
	const { data: entries, error, isPending, refetch } = useAccessLogQuery();
	const title = t('privacy.accessLog.title');

	if (isPending) {
		return (
			<Screen title={title}>
				<LoadingCards />
			</Screen>
		);
	}
	if (error) {
		return (
			<Screen title={title}>
				<RequestErrorBanner title={t('privacy.accessLog.errorTitle')} error={error} />
				<Button label={t('common.retry')} onPress={() => refetch()} />
			</Screen>
		);
	}

	const headerKey = entries.length < ACCESS_LOG_LIMIT ? 'introduction' : 'limit';
	return (
		<ListScreen
			title={title}
			header={
				entries.length > 0 && (
					<Text>{t(`privacy.accessLog.${headerKey}`, { limit: ACCESS_LOG_LIMIT })}</Text>
				)
			}
			data={entries}
			keyExtractor={(entry) => entry.id}
			renderItem={({ item }) => <AccessLogEntry entry={item} now={now} />}
			ListEmptyComponent={
				<EmptyState
					icon="eye-off-outline"
					title={t('privacy.accessLog.emptyTitle')}
					message={t('privacy.accessLog.emptyMessage')}
				/>
			}
		/>
	);
}
