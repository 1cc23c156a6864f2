const WEEKDAY_NAMES = ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'];

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export function formatDateTime(instant) {
	return new Date(instant).toLocaleString('pt-BR', { dateStyle: 'short', timeStyle: 'short' });
}

export function formatLastSync({ lastSyncAt }) {
	return lastSyncAt ? `Dados de ${formatDateTime(lastSyncAt)}` : 'Ainda não enviou dados';
}

export function formatPercent(adherence) {
	return Number.isFinite(adherence?.percent) ? `${adherence.percent}%` : '—';
}

export function formatReading({ kind, systolic, diastolic, glucoseMgDl }) {
	return kind === 'bp' ? `${systolic}/${diastolic}\u00a0mmHg` : `${glucoseMgDl}\u00a0mg/dL`;
}

export function formatAmount(amount, unit) {
	const pluralSuffix = unit === 'comprimido' && amount >= 2 ? 's' : '';
	return `${amount.toLocaleString('pt-BR')}\u00a0${unit}${pluralSuffix}`;
}

function formatDays({ totalDoseCount, intervalDays, weekdays }) {
	if (totalDoseCount) return `${totalDoseCount} doses no total`;
	if (intervalDays) return `a cada ${intervalDays} dias`;
	return weekdays === 'all'
		? 'todos os dias'
		: weekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(', ');
}

export function formatSchedule(medication) {
	const { isAsNeeded, times, amountByTime, doseAmount, doseUnit } = medication;
	const amountText = formatAmount(doseAmount, doseUnit);
	if (isAsNeeded) return `${amountText}, se necessário`;
	const doseTexts = amountByTime
		? times.map((time) => `${formatAmount(amountByTime[time] ?? doseAmount, doseUnit)} às ${time}`)
		: [`${amountText} às ${times.join(', ')}`];
	return joinParts(doseTexts.join(', '), formatDays(medication));
}

export const formatPatientName = ({ displayName }) => displayName ?? 'Paciente sem nome';
