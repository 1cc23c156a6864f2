// What a patient can save. Each write takes the phone and the integers `index`, which selects a
// record, and `value`, which makes its content distinct. It returns `[resource, id]`, or nothing
// when the phone has no record to change.
import { toDateString } from '@/lib/dates';
import { LOSARTAN } from '@/test/helpers/offlinePhone';
import { listRecords } from '@/test/helpers/phones';

import { APPOINTMENT, READING } from '../fixtures';

const listScheduleKinds = (now) => [
	{ stockAmount: 30 },
	{ weekdays: [1, 4] },
	{ isAsNeeded: true, times: [], stockAmount: 10 },
	{ intervalDays: 2, doseAmount: 0.5, times: ['09:00'], stockAmount: 15 },
	{ doseUnit: 'UI', doseAmount: 20, amountByTime: { '20:00': 10, '08:00': 22 } },
	{ times: ['06:00', '14:00', '22:00'], firstDoseAt: now.getTime(), totalDoseCount: 9 },
];

/** Returns a write that applies `changeRecord` to a live record that `isEligible` accepts. */
function defineEdit(resource, changeRecord, isEligible = () => true) {
	return async (phone, { index, value }) => {
		const records = (await listRecords(phone, resource)).filter(
			(record) => !record.deletedAt && isEligible(record),
		);
		if (records.length === 0) return undefined;
		const record = records[index % records.length];
		await changeRecord(phone, record, value);
		return [resource, record.id];
	};
}

const isPending = (dose) => dose.status === 'pending';

export const WRITES = {
	updateProfile: defineEdit('users', ({ session }, user, value) =>
		session.updateProfile({ allergies: `Alergia ${value}` }),
	),

	async createReading({ measurements }, { value }) {
		const { id } = await measurements.createMeasurement({ ...READING, notes: `${value}` });
		return ['measurements', id];
	},
	updateReading: defineEdit('measurements', ({ measurements }, { id }, value) =>
		measurements.updateMeasurement(id, { ...READING, notes: `${value}` }),
	),
	deleteReading: defineEdit('measurements', ({ measurements }, { id }) =>
		measurements.deleteMeasurement(id),
	),

	async scheduleAppointment({ appointments }, { value }) {
		const { id } = await appointments.scheduleAppointment({ ...APPOINTMENT, notes: `${value}` });
		return ['appointments', id];
	},
	updateAppointment: defineEdit('appointments', ({ appointments }, { id }, value) =>
		appointments.updateAppointment(id, { notes: `${value}` }),
	),
	softDeleteAppointment: defineEdit('appointments', ({ appointments }, { id }) =>
		appointments.softDeleteAppointment(id),
	),

	async createMedication({ medications, clock }, { value }) {
		const kinds = listScheduleKinds(clock.getNow());
		const { id } = await medications.createMedication({
			...LOSARTAN,
			startDate: toDateString(clock.getNow()),
			...kinds[value % kinds.length],
		});
		return ['medications', id];
	},
	renameMedication: defineEdit('medications', ({ medications }, { id }, value) =>
		medications.updateMedication(id, { name: `Remédio ${value}`, notes: `${value}` }),
	),
	changeTimes: defineEdit(
		'medications',
		({ medications }, { id }, value) =>
			medications.updateMedication(id, { times: ['08:00', `1${value % 10}:00`] }),
		(medication) => !medication.isAsNeeded,
	),
	togglePause: defineEdit('medications', ({ medications }, { id, status }) =>
		status === 'active' ? medications.pauseMedication(id) : medications.resumeMedication(id),
	),
	setStock: defineEdit('medications', ({ medications }, { id }, value) =>
		medications.setStock(id, value % 5 === 0 ? null : value),
	),
	deleteMedication: defineEdit('medications', ({ medications }, { id }) =>
		medications.deleteMedication(id),
	),

	takeDose: defineEdit(
		'doseEvents',
		({ doses }, { id }) => doses.recordDoses([id], 'taken'),
		isPending,
	),
	skipDose: defineEdit(
		'doseEvents',
		({ doses }, { id }) => doses.recordDoses([id], 'skipped'),
		isPending,
	),
	snoozeDose: defineEdit('doseEvents', ({ doses }, { id }) => doses.snoozeDoses([id]), isPending),
	undoDose: defineEdit(
		'doseEvents',
		({ doses }, { id }) => doses.undoDose(id),
		(dose) => !isPending(dose),
	),
	async logAsNeededDose(phone) {
		const medications = await listRecords(phone, 'medications');
		const medication = medications.find(({ isAsNeeded, deletedAt }) => isAsNeeded && !deletedAt);
		if (!medication) return undefined;
		return ['doseEvents', (await phone.doses.logAsNeededDose(medication.id)).id];
	},
};
