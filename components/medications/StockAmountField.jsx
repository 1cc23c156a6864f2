import { useTranslation } from 'react-i18next';

import TextField from '@/components/fields/TextField';

/** An amount of stock in `doseUnit`. `mode` is `count` or `refill`. */
export default function StockAmountField({ name, mode, doseUnit }) {
	const { t } = useTranslation();
	return (
		<TextField
			name={name}
			inputMode="decimal"
			label={t(`medications.stock.amountLabels.${mode}`)}
			hint={t('medications.stock.unitHint', { unit: t(`medications.stockUnits.${doseUnit}`) })}
		/>
	);
}
