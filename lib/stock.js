import { DAY_MS } from '@/constants/time';
import { isMedicationFinished, isMedicationStopped, iteratePendingDoses } from '@/lib/schedule';

export const LOW_STOCK_DAY_COUNT = 5;
const MAX_FORECAST_MS = 365 * DAY_MS;

/** Subtracts without floating-point residue, so that 0.3 ml covers three doses of 0.1 ml. */
const subtractAmount = (amount, usedAmount) => Number((amount - usedAmount).toFixed(6));

/** Returns what is left of `amount` after `takenDoses`, and 0 if they exceed it. */
export function calculateRemainingAmount(amount, takenDoses) {
	const takenAmount = takenDoses.reduce((sum, dose) => sum + dose.doseAmount, 0);
	return Math.max(0, subtractAmount(amount, takenAmount));
}

/** Returns whether the edit `values` changes the unit in which the stock was counted. */
export function hasStockUnitChanged(medication, { doseUnit = medication.doseUnit }) {
	return medication.stockAmount !== null && doseUnit !== medication.doseUnit;
}

function findRunOutAt(medication, remainingAmount, storedDoses, now) {
	let requiredAmount = 0;
	for (const dose of iteratePendingDoses(medication, storedDoses, now.getTime(), now)) {
		if (dose.scheduledAt > now.getTime() + MAX_FORECAST_MS) break;
		requiredAmount += dose.doseAmount;
		if (subtractAmount(remainingAmount, requiredAmount) < 0) return dose.scheduledAt;
	}
	return null;
}

/**
 * Forecasts how long `remainingAmount` of `medication` lasts.
 *
 * `runOutAt` is the first dose that the stock does not cover. It and `remainingDayCount` are `null`
 * for a paused or as-needed medication, and when the stock outlasts the treatment or a year.
 * An as-needed medication is low when less than one dose remains.
 *
 * @param {object[]} storedDoses - The result of `listCurrentDoses`.
 */
export function calculateStockLevel(medication, remainingAmount, storedDoses, now) {
	const runOutAt = findRunOutAt(medication, remainingAmount, storedDoses, now);
	const level = { medication, remainingAmount, runOutAt };
	if (runOutAt !== null) {
		const remainingDayCount = Math.floor((runOutAt - now.getTime()) / DAY_MS);
		return { ...level, remainingDayCount, isLow: remainingDayCount <= LOW_STOCK_DAY_COUNT };
	}
	const isInUse = !isMedicationStopped(medication) && !isMedicationFinished(medication, now);
	const isLow = medication.isAsNeeded && isInUse && remainingAmount < medication.doseAmount;
	return { ...level, remainingDayCount: null, isLow };
}
