import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import NumberField from '@/components/measurements/NumberField';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { RANGE } from '@/constants/limits';
import { suggestPressure } from '@/schemas/measurement';

export default function PressureFields({ hasAutoFocus }) {
	const { t } = useTranslation();
	const { setFocus, setValue } = useFormContext();
	const [systolicText, diastolicText] = useWatch({ name: ['systolic', 'diastolic'] });
	const suggestion = suggestPressure(systolicText, diastolicText);
	const unit = t('measurements.units.bp');

	/** No valid systolic value is the prefix of another, so a valid one is complete. */
	function advanceWhenComplete(text) {
		if (Number(text) >= RANGE.systolic.min && diastolicText === '') setFocus('diastolic');
	}

	function applySuggestion() {
		setValue('systolic', String(suggestion.systolic), { shouldDirty: true });
		setValue('diastolic', String(suggestion.diastolic), { shouldDirty: true });
	}

	return (
		<View className="gap-3">
			<NumberField
				name="systolic"
				unit={unit}
				autoFocus={hasAutoFocus}
				enterKeyHint="next"
				submitBehavior="submit"
				onChangeText={advanceWhenComplete}
				onSubmitEditing={() => setFocus('diastolic')}
			/>
			<NumberField name="diastolic" unit={unit} />
			{suggestion && (
				<Banner icon="help-circle" message={t('measurements.form.suggestion', suggestion)}>
					<Button
						label={t('measurements.form.useSuggestion', suggestion)}
						onPress={applySuggestion}
					/>
				</Banner>
			)}
			<NumberField name="pulse" unit={t('measurements.units.pulse')} isOptional />
		</View>
	);
}
