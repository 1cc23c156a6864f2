import { useLocalSearchParams } from 'expo-router';

import DoseHistory from '@/components/doses/DoseHistory';
import RecordScreen from '@/components/ui/RecordScreen';
import { useMedicationOverview } from '@/hooks/medications';
import { useNow } from '@/hooks/useNow';

export default function DoseHistoryScreen() {
	const { id } = useLocalSearchParams();
	const now = useNow();
	return (
		<RecordScreen query={useMedicationOverview(id, now)}>
			{({ medication }) => <DoseHistory medication={medication} now={now} />}
		</RecordScreen>
	);
}
