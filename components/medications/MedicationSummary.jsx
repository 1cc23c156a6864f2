import { useTranslation } from 'react-i18next';

import MedicationName from '@/components/medications/MedicationName';
import Badge from '@/components/ui/Badge';
import PendingSyncMarker from '@/components/ui/PendingSyncMarker';
import Text from '@/components/ui/Text';
import { formatRelativeDateTime } from '@/lib/format';
import { describeSchedule } from '@/lib/scheduleDescription';

export default function MedicationSummary({ overview: { medication, state, nextDoseAt }, now }) {
	const { t } = useTranslation();
	return (
		<>
			<MedicationName name={medication.name} strength={medication.strength} />
			<Text>{describeSchedule(medication, now)}</Text>
			{nextDoseAt && (
				<Text variant="caption" tone="muted">
					{t('medications.nextDose', { when: formatRelativeDateTime(nextDoseAt, now) })}
				</Text>
			)}
			{state === 'paused' && (
				<Badge tone="caution" icon="pause" label={t('medications.states.paused')} />
			)}
			{state === 'finished' && (
				<Badge tone="success" icon="flag" label={t('medications.states.finished')} />
			)}
			{medication.isPendingSync && <PendingSyncMarker />}
		</>
	);
}
