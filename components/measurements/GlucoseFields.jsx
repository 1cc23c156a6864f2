import { useTranslation } from 'react-i18next';

import ChoiceField from '@/components/fields/ChoiceField';
import NumberField from '@/components/measurements/NumberField';
import { GLUCOSE_CONTEXTS } from '@/constants/records';

export default function GlucoseFields({ hasAutoFocus }) {
	const { t } = useTranslation();
	const options = GLUCOSE_CONTEXTS.map((value) => ({
		value,
		label: t(`measurements.contexts.${value}`),
	}));

	return (
		<>
			<NumberField
				name="glucoseMgDl"
				hint={t('measurements.form.meterLimitHint')}
				unit={t('measurements.units.glucose')}
				autoFocus={hasAutoFocus}
			/>
			<ChoiceField name="context" label={t('measurements.form.context')} options={options} />
		</>
	);
}
