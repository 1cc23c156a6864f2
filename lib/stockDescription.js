import { formatDoseAmount } from '@/lib/doseFormat';
import { t } from '@/locales';

/** Describes a result of `calculateStockLevel`: `Em estoque: 30 comprimidos, para 15 dias`. */
export function describeStockLevel({ medication, remainingAmount, remainingDayCount }) {
	if (remainingAmount === 0) return t('medications.stock.depleted');
	const amount = formatDoseAmount(remainingAmount, medication.doseUnit);
	if (remainingDayCount === null) return t('medications.stock.remaining', { amount });
	return t('medications.stock.remainingDays', { amount, count: remainingDayCount });
}
