import { useRouter } from 'expo-router';

import MedicationSummary from '@/components/medications/MedicationSummary';
import { useMedicationActions } from '@/components/medications/useMedicationActions';
import Badge from '@/components/ui/Badge';
import RecordCard from '@/components/ui/RecordCard';
import { describeStockLevel } from '@/lib/stockDescription';

export default function MedicationCard({ overview, now }) {
	const router = useRouter();
	const actions = useMedicationActions(overview);
	const { medication, stockLevel } = overview;

	return (
		<RecordCard
			name={medication.name}
			actions={actions}
			onPress={() => router.navigate(`/medication/${medication.id}`)}
		>
			<MedicationSummary overview={overview} now={now} />
			{stockLevel?.isLow && <Badge tone="caution" label={describeStockLevel(stockLevel)} />}
		</RecordCard>
	);
}
