import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import MedicationCard from '@/components/medications/MedicationCard';
import NoMedications from '@/components/medications/NoMedications';
import AddButton from '@/components/ui/AddButton';
import ListScreen from '@/components/ui/ListScreen';
import QueryContent from '@/components/ui/QueryContent';
import { useMedicationOverviews } from '@/hooks/medications';
import { useNow } from '@/hooks/useNow';

const sortByState = (overviews) =>
	['active', 'paused', 'finished'].flatMap((state) =>
		overviews.filter((overview) => overview.state === state),
	);

export default function MedicationsScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const now = useNow();
	const query = useMedicationOverviews(now, sortByState);

	return (
		<ListScreen
			data={query.data ?? []}
			keyExtractor={({ medication }) => medication.id}
			renderItem={({ item }) => <MedicationCard overview={item} now={now} />}
			ListEmptyComponent={<QueryContent query={query}>{() => <NoMedications />}</QueryContent>}
			addButton={
				<AddButton
					label={t('medications.add')}
					onPress={() => router.navigate('/forms/medication')}
				/>
			}
		/>
	);
}
