import { useLocalSearchParams } from 'expo-router';

import MedicationDetail from '@/components/medications/MedicationDetail';
import RecordScreen from '@/components/ui/RecordScreen';
import { useMedicationOverview } from '@/hooks/medications';
import { useNow } from '@/hooks/useNow';

export default function MedicationDetailScreen() {
	const { id } = useLocalSearchParams();
	const now = useNow();
	return (
		<RecordScreen query={useMedicationOverview(id, now)}>
			{(overview) => <MedicationDetail overview={overview} now={now} />}
		</RecordScreen>
	);
}
