import { formatDecimal } from '@/lib/format';
import { t } from '@/locales';

const FRACTION_SYMBOLS = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Tablets are split, so 1.5 reads `1 e ½`. A fraction without a symbol stays decimal. */
function formatTabletCount(amount) {
	const whole = Math.floor(amount);
	const fraction = FRACTION_SYMBOLS[amount - whole];
	if (!fraction) return formatDecimal(amount);
	return whole === 0 ? fraction : t('schedule.mixedNumber', { whole, fraction });
}

/** `½ comprimido`, `2 comprimidos`, `2,5 ml` or `20 UI`. In Portuguese, the plural starts at 2. */
export function formatDoseAmount(amount, unit) {
	const form = amount > 0 && amount < 2 ? 'singular' : 'plural';
	return t(`schedule.amounts.${unit}.${form}`, {
		amount: unit === 'comprimido' ? formatTabletCount(amount) : formatDecimal(amount),
	});
}

/** `Losartana 50 mg`, or only `name` when `strength` is `null`. */
export function formatMedicationName(name, strength) {
	return strength ? `${name} ${strength}` : name;
}
