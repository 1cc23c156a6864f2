import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from '@/components/fields/TextField';
import NameField from '@/components/medicationForm/NameField';
import ScheduleFields from '@/components/medicationForm/ScheduleFields';
import ScheduleReview from '@/components/medicationForm/ScheduleReview';
import StockFields from '@/components/medicationForm/StockFields';
import FormScreen from '@/components/ui/FormScreen';
import { useServices } from '@/context/DependenciesProvider';
import { getEmptyFormValues, toFormValues } from '@/lib/medicationForm';
import { previewScheduleChange } from '@/lib/scheduleChange';
import { createMedicationSchema } from '@/schemas/medication';

/** Creates a medication, or edits the one in `edited` (the data of `useEditedMedication`). */
export default function MedicationForm({ edited, now }) {
	const { t } = useTranslation();
	const { medications } = useServices();
	const form = useForm({
		resolver: zodResolver(createMedicationSchema(now)),
		defaultValues: edited ? toFormValues(edited.medication, now) : getEmptyFormValues(now),
	});

	function saveEdit(values) {
		const { medication, storedDoses } = edited;
		const changeStart = form.getValues('changeStart');
		const isTodayAffected = previewScheduleChange(medication, values, storedDoses, now) !== null;
		if (isTodayAffected && !changeStart) {
			form.setError('changeStart', { message: t('medications.errors.changeStartRequired') });
			return false;
		}
		const startsTomorrow = isTodayAffected && changeStart === 'tomorrow';
		return medications.updateMedication(medication.id, values, { startsTomorrow });
	}

	return (
		<FormScreen
			title={t(edited ? 'medications.form.editTitle' : 'medications.form.newTitle')}
			form={form}
			onSubmit={edited ? saveEdit : medications.createMedication}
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
			<ScheduleReview edited={edited} now={now} />
		</FormScreen>
	);
}
