import { addDays } from 'date-fns/addDays';

import { listMedications } from '@/db/medications';
import { DEMO_PATIENT, DEMO_PHARMACY } from '@/dev/logins';
import { insertSampleHistory } from '@/dev/seed/history';
import { SAMPLE_AS_NEEDED_MEDICATION } from '@/dev/seed/medications';
import { parseLocalDateTime, toDateString } from '@/lib/dates';
import { createPharmacyAccount } from '@/scripts/pharmacyAccounts';
import { createServices } from '@/services';
import { createTestDependencies } from '@/test/helpers/dependencies';
import { PHARMACY_PROFILE } from '@/test/helpers/pharmacySystem';

const HISTORY_DAY_COUNT = 90;

const SAMPLE_APPOINTMENTS = [
	{
		dayOffset: -20,
		time: '07:30',
		type: 'exam',
		title: 'Hemoglobina glicada',
		place: 'Laboratório do bairro',
		status: 'done',
	},
	{
		dayOffset: 4,
		time: '14:30',
		type: 'appointment',
		title: 'Cardiologista',
		place: 'UBS Centro',
		status: 'scheduled',
	},
	{
		dayOffset: 18,
		time: '09:00',
		type: 'exam',
		title: 'Fundo de olho',
		place: 'Clínica de olhos',
		status: 'scheduled',
	},
];

async function insertAppointments(appointments, now) {
	for (const { dayOffset, time, status, ...values } of SAMPLE_APPOINTMENTS) {
		const startsAt = parseLocalDateTime(toDateString(addDays(now, dayOffset)), time, now).getTime();
		const { id } = await appointments.scheduleAppointment({
			...values,
			startsAt,
			reminderOffsetMin: 1440,
		});
		await appointments.updateAppointment(id, { status });
	}
}

/** Creates a patient with 90 days of history, through the app's own services, sync and rules. */
export async function seedPatient(credentials) {
	const dependencies = createTestDependencies();
	const { api, clock, database } = dependencies;
	const services = createServices(dependencies);
	const { appointments, medications, session, sync } = services;

	await session.loadSession();
	await session.signUp(credentials);
	await session.completeOnboarding({ displayName: 'Maria Exemplo', birthYear: 1954 });
	await session.updateProfile({ allergies: 'Penicilina' });

	await insertSampleHistory({ database, clock, services }, HISTORY_DAY_COUNT);
	await medications.createMedication({
		...SAMPLE_AS_NEEDED_MEDICATION,
		startDate: toDateString(clock.getNow()),
	});
	const losartan = (await database.read(listMedications)).find(({ name }) => name === 'Losartana');
	await medications.setStock(losartan.id, 8);
	await insertAppointments(appointments, clock.getNow());

	await sync.syncNow();
	const { errorCode } = sync.getState();
	await api.close();
	if (errorCode) throw new Error(`The upload of the seed failed with code "${errorCode}".`);
}

export async function seedDemoAccounts() {
	await seedPatient(DEMO_PATIENT);
	await createPharmacyAccount({ ...DEMO_PHARMACY, profile: PHARMACY_PROFILE });
}
