import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { formatDate } from '@/lib/format';
import { formatConsentCategories } from '@/lib/sharing';

/** Describes the open pharmacy `consent`, or its absence. `children` is the action that ends it. */
export default function ConsentCard({ consent, children }) {
	const { t } = useTranslation();

	return (
		<Card>
			<Text variant="label">{t('privacy.consent.title')}</Text>
			<Text>
				{consent
					? t('privacy.consent.description', {
							date: formatDate(consent.acceptedAt),
							categories: formatConsentCategories(consent.categories),
						})
					: t('privacy.consent.none')}
			</Text>
			{children}
		</Card>
	);
}
