import { useTranslation } from 'react-i18next';

import Badge from '@/components/ui/Badge';
import PendingSyncMarker from '@/components/ui/PendingSyncMarker';
import Text from '@/components/ui/Text';
import { formatMedicationName } from '@/lib/doseFormat';
import { formatRelativeDateTime } from '@/lib/format';
import { describeSchedule } from '@/lib/scheduleDescription';

export default function MedicationSummary({ overview: { medication, state, nextDoseAt }, now }) {
	const { t } = useTranslation();
	return (
		<>
			<Text variant="heading">{formatMedicationName(medication.name, medication.strength)}</Text>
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
