import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { formatRelativeDateTime } from '@/lib/format';
import { formatConsentCategories } from '@/lib/sharing';

export default function AccessLogEntry({ entry: { pharmacyName, categories, lastReadAt }, now }) {
	const { t } = useTranslation();

	return (
		<Card accessible className="gap-1">
			<Text variant="label">{pharmacyName ?? t('pharmacy.unnamed')}</Text>
			<Text>
				{categories.length > 0
					? t('privacy.accessLog.categories', { categories: formatConsentCategories(categories) })
					: t('privacy.accessLog.identityOnly')}
			</Text>
			<Text variant="caption" tone="muted">
				{t('privacy.accessLog.lastRead', { dateTime: formatRelativeDateTime(lastReadAt, now) })}
			</Text>
		</Card>
	);
}
