import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import CheckboxField from '@/components/fields/CheckboxField';
import StockAmountField from '@/components/medications/StockAmountField';

export default function StockFields() {
	const { t } = useTranslation();
	const [hasStock, doseUnit] = useWatch({ name: ['hasStock', 'doseUnit'] });
	return (
		<>
			<CheckboxField name="hasStock" label={t('medications.form.hasStock')} />
			{hasStock && <StockAmountField name="stockAmount" mode="count" doseUnit={doseUnit} />}
		</>
	);
}
