import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceField from '@/components/fields/ChoiceField';
import DateTimeField from '@/components/fields/DateTimeField';
import MedicationName from '@/components/medications/MedicationName';
import Card from '@/components/ui/Card';
import FormScreen from '@/components/ui/FormScreen';
import Text from '@/components/ui/Text';
import { useServices } from '@/context/DependenciesProvider';
import { useNow } from '@/hooks/useNow';
import { formatDoseAmount } from '@/lib/doseFormat';
import { formatRelativeDateTime } from '@/lib/format';
import { toDateTime } from '@/lib/schedule';
import { createDoseSchema } from '@/schemas/dose';

function getDefaultValues(dose, now) {
	const takenAt =
		dose.status === 'taken' ? dose.actedAt : Math.min(dose.scheduledAt, now.getTime());
	const [date, time] = toDateTime(takenAt, now).split(' ');
	return { status: dose.status === 'pending' ? null : dose.status, date, time };
}

/** Records `dose` late, or corrects its record, with the time at which it was really taken. */
export default function DoseForm({ dose }) {
	const { t } = useTranslation();
	const { doses } = useServices();
	const now = useNow();
	const form = useForm({
		resolver: zodResolver(createDoseSchema(now)),
		defaultValues: getDefaultValues(dose, now),
	});
	const selectedStatus = useWatch({ control: form.control, name: 'status' });

	return (
		<FormScreen
			title={t('today.form.title')}
			form={form}
			onSubmit={({ status, actedAt }) => doses.recordDoses([dose.id], status, { actedAt })}
		>
			<Card className="gap-1">
				<MedicationName name={dose.medicationName} strength={dose.strength} />
				<Text tone="muted">
					{t('today.form.scheduledFor', {
						amount: formatDoseAmount(dose.doseAmount, dose.doseUnit),
						when: formatRelativeDateTime(dose.scheduledAt, now),
					})}
				</Text>
			</Card>
			{!dose.isAsNeeded && (
				<ChoiceField
					name="status"
					label={t('today.form.status')}
					options={['taken', 'skipped'].map((value) => ({
						value,
						label: t(`today.form.${value}`),
					}))}
				/>
			)}
			{selectedStatus === 'taken' && (
				<>
					<DateTimeField name="date" mode="date" label={t('today.form.date')} />
					<DateTimeField name="time" mode="time" label={t('today.form.time')} />
				</>
			)}
		</FormScreen>
	);
}
