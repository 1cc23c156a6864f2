import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceField from '@/components/fields/ChoiceField';
import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { formatDoseAmount } from '@/lib/doseFormat';
import { formatRelativeDateTime } from '@/lib/format';
import { previewScheduleChange } from '@/lib/scheduleChange';
import { describeSchedule } from '@/lib/scheduleDescription';
import { createScheduleSchema } from '@/schemas/medication';

const CHANGE_STARTS = ['today', 'tomorrow'];

function ChangeStartField({ nextDoseByStart, lastTakenDose, now }) {
	const { t } = useTranslation('translation', { keyPrefix: 'medications.form' });

	function describeNextDose(start) {
		const dose = nextDoseByStart[start];
		if (!dose) return t(`noDoseIf.${start}`);
		return t(`nextDoseIf.${start}`, {
			when: formatRelativeDateTime(dose.scheduledAt, now),
			amount: formatDoseAmount(dose.doseAmount, dose.doseUnit),
		});
	}

	return (
		<Card>
			{lastTakenDose && (
				<Text>{t('lastDose', { when: formatRelativeDateTime(lastTakenDose.actedAt, now) })}</Text>
			)}
			{CHANGE_STARTS.map((start) => (
				<Text key={start}>{describeNextDose(start)}</Text>
			))}
			<ChoiceField
				name="changeStart"
				label={t('changeStart')}
				options={CHANGE_STARTS.map((value) => ({ value, label: t(`changeStarts.${value}`) }))}
			/>
		</Card>
	);
}

/** Reads the schedule back once it is valid. For an `edited` one, asks when the change starts. */
export default function ScheduleReview({ edited, now }) {
	const { t } = useTranslation();
	const schema = useMemo(() => createScheduleSchema(now), [now]);
	const { data: schedule } = schema.safeParse(useWatch());
	if (!schedule) return null;

	const nextDoseByStart =
		edited && previewScheduleChange(edited.medication, schedule, edited.storedDoses, now);
	return (
		<>
			<Banner
				icon="document-text"
				title={t('medications.form.summary')}
				message={describeSchedule(schedule, now)}
			/>
			{nextDoseByStart && (
				<ChangeStartField
					nextDoseByStart={nextDoseByStart}
					lastTakenDose={edited.lastTakenDose}
					now={now}
				/>
			)}
		</>
	);
}
