import { createFakeClock } from '@/test/fakes/clock';

let measurementCount = 0;

/** Returns the instant of `localDateTime` (`yyyy-MM-dd HH:mm`) in São Paulo. */
export const toInstant = (localDateTime) => createFakeClock(localDateTime).getNow().getTime();

function buildMeasurement(values, localDateTime) {
	measurementCount += 1;
	return { id: `measurement-${measurementCount}`, measuredAt: toInstant(localDateTime), ...values };
}

export function buildPressure(systolic, diastolic, localDateTime = '2027-01-07 08:00', values) {
	return buildMeasurement({ kind: 'bp', systolic, diastolic, ...values }, localDateTime);
}

export function buildGlucose(glucoseMgDl, context, localDateTime = '2027-01-07 08:00', values) {
	return buildMeasurement({ kind: 'glucose', glucoseMgDl, context, ...values }, localDateTime);
}
