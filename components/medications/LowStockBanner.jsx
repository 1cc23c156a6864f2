import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import CallPharmacyButton from '@/components/pharmacy/CallPharmacyButton';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { describeStockLevel } from '@/lib/stockDescription';

export default function LowStockBanner({ stockLevel }) {
	const { t } = useTranslation();
	const router = useRouter();
	const { id, name } = stockLevel.medication;

	return (
		<Banner
			tone="caution"
			icon="cube"
			title={t('medications.stock.lowTitle', { name })}
			message={describeStockLevel(stockLevel)}
		>
			<CallPharmacyButton />
			<Button
				variant="secondary"
				className="bg-card"
				label={t('medications.stock.refill')}
				onPress={() => router.navigate({ pathname: '/forms/stock', params: { id } })}
			/>
		</Banner>
	);
}
