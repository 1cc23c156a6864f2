import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '@/components/ui/Card';

/** The skeleton that stands in for content while it loads. */
export default function LoadingCards() {
	const { t } = useTranslation();
	return (
		<View accessible aria-busy aria-label={t('common.loading')} className="gap-2.5">
			{['w-1/2', 'w-2/3'].map((widthClass) => (
				<Card key={widthClass}>
					<View className={`h-6 rounded-md bg-mutedSoft ${widthClass}`} />
					<View className="h-5 w-5/6 rounded-md bg-mutedSoft" />
				</Card>
			))}
		</View>
	);
}
