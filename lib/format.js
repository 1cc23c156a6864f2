// Brazilian notation. `instant` is epoch milliseconds (shown in the process's zone) or a date.
import { constructFrom } from 'date-fns/constructFrom';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ptBR } from 'date-fns/locale/pt-BR';
import { toDate } from 'date-fns/toDate';

import { toDateString, toTimeString } from '@/lib/dates';
import { t } from '@/locales';

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** Formats `instant` with a date-fns `pattern`, in Portuguese. */
export function formatWithPattern(instant, pattern) {
	return format(instant, pattern, { locale: ptBR });
}

/** `08:05` */
export function formatTime(instant) {
	return toTimeString(toDate(instant));
}

/** `2027-01-07` becomes `07/01/2027`. */
export function formatDateString(dateString) {
	return `${dateString.slice(8)}/${dateString.slice(5, 7)}/${dateString.slice(0, 4)}`;
}

/** `07/01/2027` */
export function formatDate(instant) {
	return formatDateString(toDateString(toDate(instant)));
}

/** `quinta-feira, 7 de janeiro` */
export function formatLongDate(instant) {
	return formatWithPattern(instant, "EEEE, d 'de' MMMM");
}

/** `07/01/2027 às 08:05` */
export function formatDateTime(instant) {
	return t('common.dayAtTime', { day: formatDate(instant), time: formatTime(instant) });
}

/** `ontem`, `hoje`, `amanhã` or `07/01/2027`. */
export function formatRelativeDay(instant, now) {
	const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(constructFrom(now, instant), now)];
	return key ? t(key) : formatDate(constructFrom(now, instant));
}

/** `hoje às 08:05` or `07/01/2027 às 08:05`. */
export function formatRelativeDateTime(instant, now) {
	return t('common.dayAtTime', {
		day: formatRelativeDay(instant, now),
		time: formatTime(constructFrom(now, instant)),
	});
}

/** Formats `value` with a decimal comma and at most three decimals: `0,125`. */
export function formatDecimal(value) {
	return String(Number(value.toFixed(3))).replace('.', ',');
}

/** `a, b e c`. Hermes has no `Intl.ListFormat`. */
export function formatList(items) {
	if (items.length < 2) return items.join('');
	return t('common.listEnd', { start: items.slice(0, -1).join(', '), last: items.at(-1) });
}

export function capitalizeText(text) {
	return text.charAt(0).toUpperCase() + text.slice(1);
}
