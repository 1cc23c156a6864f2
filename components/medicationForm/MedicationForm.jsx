import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from '@/components/fields/TextField';
import ChangeStartField from '@/components/medicationForm/ChangeStartField';
import NameField from '@/components/medicationForm/NameField';
import ScheduleFields from '@/components/medicationForm/ScheduleFields';
import StockFields from '@/components/medicationForm/StockFields';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import FormScreen from '@/components/ui/FormScreen';
import { useServices } from '@/context/DependenciesProvider';
import { formatMedicationName } from '@/lib/doseFormat';
import { getEmptyFormValues, toFormValues } from '@/lib/medicationForm';
import { hasScheduleChanged } from '@/lib/schedule';
import { previewScheduleChange } from '@/lib/scheduleChange';
import { describeSchedule } from '@/lib/scheduleDescription';
import { hasStockUnitChanged } from '@/lib/stock';
import { createMedicationSchema } from '@/schemas/medication';

/** Creates a medication, or edits the one in `edited` (the data of `useEditedMedication`). */
export default function MedicationForm({ edited, now }) {
	const { t } = useTranslation();
	const { medications } = useServices();
	const requestConfirmation = useConfirmation();
	const form = useForm({
		resolver: zodResolver(createMedicationSchema(now)),
		defaultValues: edited ? toFormValues(edited.medication, now) : getEmptyFormValues(now),
	});

	function confirmSchedule(values) {
		const summary = `${formatMedicationName(values.name, values.strength)}: ${describeSchedule(values, now)}`;
		const isStockDiscarded = edited && hasStockUnitChanged(edited.medication, values);
		return requestConfirmation({
			title: t('medications.form.review.title'),
			message: isStockDiscarded
				? t('medications.form.review.stockDiscarded', { summary })
				: summary,
			confirmLabel: t('medications.form.review.confirm'),
			cancelLabel: t('medications.form.review.cancel'),
		});
	}

	async function saveNewMedication(values) {
		if (!(await confirmSchedule(values))) return false;
		return medications.createMedication(values);
	}

	async function saveEdit(values) {
		const { medication, storedDoses } = edited;
		const changeStart = form.getValues('changeStart');
		const isTodayAffected = previewScheduleChange(medication, values, storedDoses, now) !== null;
		if (isTodayAffected && !changeStart) {
			form.setError('changeStart', { message: t('medications.errors.changeStartRequired') });
			return false;
		}
		if (hasScheduleChanged(medication, values) && !(await confirmSchedule(values))) return false;
		const startsTomorrow = isTodayAffected && changeStart === 'tomorrow';
		return medications.updateMedication(medication.id, values, { startsTomorrow });
	}

	return (
		<FormScreen
			title={t(edited ? 'medications.form.editTitle' : 'medications.form.newTitle')}
			form={form}
			onSubmit={edited ? saveEdit : saveNewMedication}
		>
			<NameField />
			<TextField
				name="strength"
				isOptional
				autoCapitalize="none"
				label={t('medications.form.strength')}
				placeholder={t('medications.form.strengthPlaceholder')}
			/>
			<ScheduleFields />
			{!edited && <StockFields />}
			<TextField name="notes" isOptional multiline label={t('common.notes')} />
			{edited && <ChangeStartField edited={edited} now={now} />}
		</FormScreen>
	);
}
