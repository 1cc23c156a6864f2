import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceField from '@/components/fields/ChoiceField';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { formatDoseAmount } from '@/lib/doseFormat';
import { formatRelativeDateTime } from '@/lib/format';
import { previewScheduleChange } from '@/lib/scheduleChange';
import { createScheduleSchema } from '@/schemas/medication';

const CHANGE_STARTS = ['today', 'tomorrow'];

/** When an edit changes today's doses, shows the last and next dose and asks when it starts. */
export default function ChangeStartField({
	edited: { medication, storedDoses, lastTakenDose },
	now,
}) {
	const { t } = useTranslation('translation', { keyPrefix: 'medications.form' });
	const formValues = useWatch();
	const { data: schedule } = createScheduleSchema(now).safeParse(formValues);
	const nextDoseByStart = schedule && previewScheduleChange(medication, schedule, storedDoses, now);
	if (!nextDoseByStart) return null;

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
