import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';

export default function DisclaimerCard({ children }) {
	const { t } = useTranslation();
	return (
		<Card>
			<Text role="heading" variant="label">
				{t('auth.disclaimerTitle')}
			</Text>
			<Text>{t('common.disclaimer')}</Text>
			{children}
		</Card>
	);
}
