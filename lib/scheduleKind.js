export const SCHEDULE_KINDS = ['daily', 'weekdays', 'interval', 'course', 'asNeeded'];

/** Returns the one of `SCHEDULE_KINDS` that the columns of `medication` express. */
export function getScheduleKind(medication) {
	if (medication.isAsNeeded) return 'asNeeded';
	if (medication.totalDoseCount) return 'course';
	if (medication.intervalDays) return 'interval';
	return medication.weekdays === 'all' ? 'daily' : 'weekdays';
}

/** Returns a course as it is prescribed: every `intervalHours` for `dayCount` days. */
export function getCourseTerms({ times, totalDoseCount }) {
	return { intervalHours: 24 / times.length, dayCount: Math.ceil(totalDoseCount / times.length) };
}

/** Returns the sorted times of day that repeat every `intervalHours` from `firstTime` (`HH:mm`). */
export function getCourseTimes(firstTime, intervalHours) {
	const [firstHour, minutes] = firstTime.split(':');
	return Array.from({ length: 24 / intervalHours }, (_, index) => {
		const hour = (Number(firstHour) + index * intervalHours) % 24;
		return `${String(hour).padStart(2, '0')}:${minutes}`;
	}).sort();
}
