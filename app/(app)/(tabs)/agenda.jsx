import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AgendaItem from '@/components/agenda/AgendaItem';
import AddButton from '@/components/ui/AddButton';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import ListScreen from '@/components/ui/ListScreen';
import QueryContent from '@/components/ui/QueryContent';
import SectionTitle from '@/components/ui/SectionTitle';
import Text from '@/components/ui/Text';
import { useAgenda } from '@/hooks/appointments';
import { useNow } from '@/hooks/useNow';

export default function AgendaScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const now = useNow();
	const query = useAgenda(now);
	const { upcoming = [], past = [] } = query.data ?? {};
	const appointments = [...upcoming, ...past];
	const hasAppointments = appointments.length > 0;

	const openForm = () => router.navigate('/forms/appointment');

	return (
		<ListScreen
			data={appointments}
			keyExtractor={({ id }) => id}
			header={
				hasAppointments && (
					<>
						<Text role="heading" variant="heading">
							{t('agenda.sections.upcoming')}
						</Text>
						{upcoming.length === 0 && <Text tone="muted">{t('agenda.noUpcoming')}</Text>}
					</>
				)
			}
			renderItem={({ item }) => (
				<View className="gap-2.5">
					{item === past[0] && <SectionTitle>{t('agenda.sections.past')}</SectionTitle>}
					<AgendaItem appointment={item} now={now} />
				</View>
			)}
			ListEmptyComponent={
				<QueryContent query={query}>
					{() => (
						<EmptyState
							icon="calendar-outline"
							title={t('agenda.empty.title')}
							message={t('agenda.empty.message')}
						>
							<Button label={t('agenda.add')} onPress={openForm} />
						</EmptyState>
					)}
				</QueryContent>
			}
			addButton={hasAppointments && <AddButton label={t('agenda.add')} onPress={openForm} />}
		/>
	);
}
