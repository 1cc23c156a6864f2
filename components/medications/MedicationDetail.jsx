import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import AdherenceCard from '@/components/doses/AdherenceCard';
import LowStockBanner from '@/components/medications/LowStockBanner';
import MedicationSummary from '@/components/medications/MedicationSummary';
import { useMedicationActions } from '@/components/medications/useMedicationActions';
import Card from '@/components/ui/Card';
import LinkRow from '@/components/ui/LinkRow';
import RowGroup from '@/components/ui/RowGroup';
import Screen from '@/components/ui/Screen';
import ValueRow from '@/components/ui/ValueRow';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { describeStockLevel } from '@/lib/stockDescription';

export default function MedicationDetail({ overview, now }) {
	const { t } = useTranslation();
	const router = useRouter();
	const actions = useMedicationActions(overview, useCloseScreen());
	const { id, ingredient, notes, isAsNeeded } = overview.medication;
	const { stockLevel } = overview;

	return (
		<Screen title={t('medications.detail.title')}>
			<RowGroup>
				<Card className="gap-1">
					<MedicationSummary overview={overview} now={now} />
				</Card>
				{ingredient && <ValueRow label={t('medications.detail.ingredient')} value={ingredient} />}
				{notes && <ValueRow label={t('common.notes')} value={notes} />}
			</RowGroup>
			{stockLevel?.isLow && <LowStockBanner stockLevel={stockLevel} />}
			{!isAsNeeded && <AdherenceCard medicationId={id} now={now} />}
			<RowGroup>
				<LinkRow
					icon="calendar-outline"
					label={t('medications.history.title')}
					onPress={() => router.navigate(`/medication/${id}/history`)}
				/>
				<LinkRow
					icon="cube-outline"
					label={t(stockLevel ? 'medications.stock.title' : 'medications.stock.track')}
					description={
						stockLevel ? describeStockLevel(stockLevel) : t('medications.stock.trackDescription')
					}
					onPress={() => router.navigate({ pathname: '/forms/stock', params: { id } })}
				/>
			</RowGroup>
			<RowGroup>
				{actions.map((action) => (
					<LinkRow key={action.label} {...action} />
				))}
			</RowGroup>
		</Screen>
	);
}
