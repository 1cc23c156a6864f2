import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChoiceField from '@/components/fields/ChoiceField';
import DateTimeField from '@/components/fields/DateTimeField';
import TextField from '@/components/fields/TextField';
import { APPOINTMENT_TYPES, REMINDER_OFFSETS_MIN } from '@/constants/records';

export default function AppointmentFields() {
	const { t } = useTranslation();
	const type = useWatch({ name: 'type' });

	const typeOptions = APPOINTMENT_TYPES.map((value) => ({
		value,
		label: t(`agenda.types.${value}`),
	}));
	const reminderOptions = [
		...REMINDER_OFFSETS_MIN.map((value) => ({
			value,
			label: t(`agenda.reminderOffsets.${value}`),
		})),
		{ value: null, label: t('agenda.form.noReminder') },
	];

	return (
		<>
			<ChoiceField name="type" label={t('agenda.form.type')} options={typeOptions} />
			<TextField
				name="title"
				label={t('agenda.form.title')}
				placeholder={t(`agenda.form.titleExamples.${type}`)}
			/>
			<View className="flex-row flex-wrap gap-4">
				<DateTimeField name="date" mode="date" label={t('agenda.form.date')} className="grow" />
				<DateTimeField name="time" mode="time" label={t('agenda.form.time')} className="grow" />
			</View>
			<TextField name="place" label={t('agenda.form.place')} isOptional />
			<ChoiceField
				name="reminderOffsetMin"
				label={t('agenda.form.reminder')}
				options={reminderOptions}
			/>
			<TextField
				name="notes"
				label={t('common.notes')}
				placeholder={t(`agenda.form.notesExamples.${type}`)}
				isOptional
				multiline
			/>
		</>
	);
}
