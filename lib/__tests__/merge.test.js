import fc from 'fast-check';

import { mergeRecord } from '@/lib/merge';

test.each([
	['the later local copy', 2, 1, false, 'local'],
	['the later remote copy', 1, 2, true, 'remote'],
	['the remote copy on a tie', 1, 1, false, 'remote'],
	['the pending local copy on a tie', 1, 1, true, 'local'],
])('a reading merges to %s', (_, localUpdatedAt, remoteUpdatedAt, isPendingSync, expected) => {
	const local = { notes: 'local', updatedAt: localUpdatedAt };
	const remote = { notes: 'remote', updatedAt: remoteUpdatedAt };

	expect(mergeRecord('measurements', { local, remote, isPendingSync }).notes).toBe(expected);
});

test('a recorded dose wins over a dose that was generated later', () => {
	const local = { status: 'pending', recordedAt: 0, updatedAt: 2 };
	const remote = { status: 'taken', recordedAt: 1, updatedAt: 1 };

	expect(mergeRecord('doseEvents', { local, remote, isPendingSync: true })).toBe(remote);
});

describe('a medication', () => {
	const version = fc.nat(2);
	const medication = fc.record({
		notes: fc.constantFrom('a', 'b'),
		updatedAt: version,
		status: fc.constantFrom('active', 'paused'),
		scheduleUpdatedAt: version,
		stockAmount: fc.nat(30),
		stockCountedAt: version,
		deletedAt: fc.constant(null),
	});

	const mergePending = (local, remote) =>
		mergeRecord('medications', { local, remote, isPendingSync: true });
	const checkAllPairs = (checkPair) =>
		fc.assert(fc.property(medication, medication, checkPair), { seed: 1, numRuns: 300 });

	test.each([
		['notes', 'updatedAt'],
		['status', 'scheduleUpdatedAt'],
		['stockAmount', 'stockCountedAt'],
	])('takes %s from a copy with the latest %s', (field, versionField) => {
		checkAllPairs((local, remote) => {
			const getPair = (record) => [record[field], record[versionField]];
			const merged = mergePending(local, remote);

			expect(merged[versionField]).toBe(Math.max(local[versionField], remote[versionField]));
			expect([local, remote].map(getPair)).toContainEqual(getPair(merged));
		});
	});

	test('does not change when the same remote copy is merged again', () => {
		checkAllPairs((local, remote) => {
			const merged = mergePending(local, remote);

			expect(mergePending(merged, remote)).toEqual(merged);
		});
	});

	test('stays deleted, whichever copy is later', () => {
		checkAllPairs((first, second) => {
			const deleted = { ...first, deletedAt: 1 };

			expect(mergePending(deleted, second).deletedAt).toBe(1);
			expect(mergePending(second, deleted).deletedAt).toBe(1);
		});
	});
});
