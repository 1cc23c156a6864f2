import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';

import DateTimeField from '@/components/fields/DateTimeField';
import TextField from '@/components/fields/TextField';
import EmergencyBanner from '@/components/measurements/EmergencyBanner';
import GlucoseFields from '@/components/measurements/GlucoseFields';
import PressureFields from '@/components/measurements/PressureFields';
import SavedAlertSheet from '@/components/measurements/SavedAlertSheet';
import { useMeasurementForm } from '@/components/measurements/useMeasurementForm';
import FormScreen from '@/components/ui/FormScreen';
import { useServices } from '@/context/DependenciesProvider';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { getMeasurementAlert } from '@/lib/classification';
import { formatMeasurement } from '@/lib/measurementFormat';
import { hasRangeError } from '@/schemas/measurement';

/**
 * Edits `measurement`, or creates one from it when it has no `id`. A new one needs only `kind`.
 *
 * @param {import('react').ReactNode} [props.notice] - Shown above the fields, with the keyboard closed.
 */
export default function MeasurementForm({ measurement, notice }) {
	const { t } = useTranslation();
	const { measurements } = useServices();
	const closeScreen = useCloseScreen();
	const form = useMeasurementForm(measurement);
	const { errors } = useFormState({ control: form.control });
	const [savedAlert, setSavedAlert] = useState(null);

	const { id, kind } = measurement;
	const ValueFields = kind === 'bp' ? PressureFields : GlucoseFields;
	const saveMeasurement = (values) =>
		id ? measurements.updateMeasurement(id, values) : measurements.createMeasurement(values);

	function showResult(saved) {
		if (getMeasurementAlert(saved)) {
			setSavedAlert(saved);
			return;
		}
		const className = t(`measurements.classes.${saved.class}`);
		const text1 = t('measurements.form.saved', { value: formatMeasurement(saved), className });
		Toast.show({ type: 'success', text1 });
		closeScreen();
	}

	if (savedAlert) return <SavedAlertSheet measurement={savedAlert} />;

	return (
		<FormScreen
			title={t(id ? 'measurements.form.editTitle' : `measurements.add.${kind}`)}
			form={form}
			onSubmit={saveMeasurement}
			onSaved={showResult}
		>
			{hasRangeError(errors) ? (
				<EmergencyBanner
					title={t('measurements.emergency.outOfRangeTitle')}
					message={t('measurements.emergency.outOfRangeMessage')}
				/>
			) : (
				notice
			)}
			<ValueFields hasAutoFocus={!id && !notice} />
			<View className="flex-row flex-wrap gap-2.5">
				<DateTimeField
					name="date"
					mode="date"
					label={t('measurements.form.date')}
					className="grow"
				/>
				<DateTimeField
					name="time"
					mode="time"
					label={t('measurements.form.time')}
					className="grow"
				/>
			</View>
			<TextField name="notes" label={t('common.notes')} isOptional multiline />
		</FormScreen>
	);
}
