import { and, eq, isNull } from 'drizzle-orm';

import { listCurrentDoses, listDosesTakenFromStock } from '@/db/doses';
import { medications } from '@/db/tables';
import { createCodedError } from '@/lib/errors';
import { calculateRemainingAmount, calculateStockLevel } from '@/lib/stock';
import { normalizeText } from '@/lib/text';

const STOCK_PAGE_SIZE = 100;

/** Returns the active and paused medications by name, ignoring case and accents. */
export async function listMedications(db) {
	const rows = await db.select().from(medications).where(isNull(medications.deletedAt));
	return rows.sort((a, b) => normalizeText(a.name).localeCompare(normalizeText(b.name)));
}

export function listMedicationsWithTombstones(db) {
	return db.select().from(medications);
}

/** Returns the medication with `id`, or `null` if it is unknown or deleted. */
export async function getMedication(db, id) {
	const [medication] = await db
		.select()
		.from(medications)
		.where(and(eq(medications.id, id), isNull(medications.deletedAt)));
	return medication ?? null;
}

/** Returns the medication with `id`. Throws `not-found` if it is unknown or deleted. */
export async function requireMedication(db, id) {
	const medication = await getMedication(db, id);
	if (!medication) throw createCodedError('not-found', `No medication has id "${id}".`);
	return medication;
}

/** Stops when the stock is used up, so a count from years ago costs no more than a recent one. */
async function getRemainingAmount(db, medication) {
	let amount = medication.stockAmount;
	for (let offset = 0; amount > 0; offset += STOCK_PAGE_SIZE) {
		const doses = await listDosesTakenFromStock(db, medication, { limit: STOCK_PAGE_SIZE, offset });
		amount = calculateRemainingAmount(amount, doses);
		if (doses.length < STOCK_PAGE_SIZE) break;
	}
	return amount;
}

/** Returns the result of `calculateStockLevel` for each medication that has a stock count. */
export async function listStockLevels(db, now) {
	const counted = (await listMedications(db)).filter(({ stockAmount }) => stockAmount !== null);
	if (counted.length === 0) return [];

	const storedDoses = await listCurrentDoses(db, now);
	const levels = [];
	for (const medication of counted) {
		const remainingAmount = await getRemainingAmount(db, medication);
		levels.push(calculateStockLevel(medication, remainingAmount, storedDoses, now));
	}
	return levels;
}
