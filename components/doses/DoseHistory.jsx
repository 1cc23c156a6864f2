import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import RestoreProgressBanner from '@/components/account/RestoreProgressBanner';
import AdherenceCard from '@/components/doses/AdherenceCard';
import DoseCalendar from '@/components/doses/DoseCalendar';
import DoseStateBadge from '@/components/doses/DoseStateBadge';
import { useDoseActions } from '@/components/doses/useDoseActions';
import MedicationName from '@/components/medications/MedicationName';
import Button from '@/components/ui/Button';
import ListScreen from '@/components/ui/ListScreen';
import QueryContent from '@/components/ui/QueryContent';
import RecordCard from '@/components/ui/RecordCard';
import Text from '@/components/ui/Text';
import { useMonthDoses } from '@/hooks/doses';
import { buildCalendarWeeks, filterDosesByDay } from '@/lib/doseCalendar';
import { formatDoseAmount } from '@/lib/doseFormat';
import { capitalizeText, formatRelativeDateTime } from '@/lib/format';
import { getDoseState } from '@/lib/todayDoses';

function PastDoseCard({ dose, now }) {
	const { openDoseForm, getMenuProps } = useDoseActions();
	return (
		<RecordCard {...getMenuProps(dose)} onPress={() => openDoseForm(dose)}>
			<Text variant="label">{capitalizeText(formatRelativeDateTime(dose.scheduledAt, now))}</Text>
			<Text tone="muted">{formatDoseAmount(dose.doseAmount, dose.doseUnit)}</Text>
			<DoseStateBadge dose={dose} />
		</RecordCard>
	);
}

export default function DoseHistory({ medication, now }) {
	const { t } = useTranslation();
	const [monthOffset, setMonthOffset] = useState(0);
	const [selectedDay, setSelectedDay] = useState(null);
	const monthStart = addMonths(startOfMonth(now), monthOffset);
	const query = useMonthDoses(medication.id, monthStart);

	const pastDoses = (query.data ?? [])
		.map((dose) => ({ ...dose, state: getDoseState(dose, now) }))
		.filter(({ state }) => state !== 'upcoming')
		.reverse();

	function moveMonth(step) {
		setMonthOffset(monthOffset + step);
		setSelectedDay(null);
	}

	return (
		<ListScreen
			title={t('medications.history.title')}
			header={
				<>
					<MedicationName name={medication.name} strength={medication.strength} variant="title" />
					{!medication.isAsNeeded && <AdherenceCard medicationId={medication.id} now={now} />}
					<RestoreProgressBanner />
					<DoseCalendar
						monthStart={monthStart}
						weeks={buildCalendarWeeks(monthStart, pastDoses, now)}
						selectedDay={selectedDay}
						hasNextMonth={monthOffset < 0}
						onSelectDay={setSelectedDay}
						onMoveMonth={moveMonth}
					/>
					{selectedDay && (
						<Button
							variant="plain"
							label={t('medications.history.wholeMonth')}
							onPress={() => setSelectedDay(null)}
						/>
					)}
				</>
			}
			data={selectedDay ? filterDosesByDay(pastDoses, selectedDay, now) : pastDoses}
			keyExtractor={(dose) => dose.id}
			renderItem={({ item }) => <PastDoseCard dose={item} now={now} />}
			ListEmptyComponent={
				<QueryContent query={query}>
					{() => (
						<Text tone="muted" className="py-4 text-center">
							{t('medications.history.empty')}
						</Text>
					)}
				</QueryContent>
			}
		/>
	);
}
