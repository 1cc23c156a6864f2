import { parse } from 'csv-parse/sync';

import { setAccount } from '@/db/account';
import { createServices } from '@/services';
import { EXPORT_PAGE_SIZE } from '@/services/dataExport';
import { createFakeClock } from '@/test/fakes/clock';
import { createTestDependencies } from '@/test/helpers/dependencies';

const BLOOD_PRESSURE = { kind: 'bp', systolic: 150, diastolic: 95 };
const WARFARIN = {
	name: 'Varfarina',
	strength: '5 mg',
	doseAmount: 0.5,
	doseUnit: 'comprimido',
	times: ['08:00'],
	weekdays: 'all',
	startDate: '2027-01-07',
};

let clock;
let documents;
let services;

beforeEach(async () => {
	const dependencies = createTestDependencies({ clock: createFakeClock('2027-01-07 07:00') });
	({ clock, documents } = dependencies);
	dependencies.network.setOnline(false);
	services = createServices(dependencies);
	await dependencies.database.write((db) =>
		setAccount(db, { userId: 'maria', email: 'maria@example.com' }),
	);
	await services.session.completeOnboarding({ displayName: 'Maria', birthYear: 1954 });
});

async function exportRows(resource) {
	await services.dataExport.exportCsv(resource);
	return parse(documents.sharedFiles.at(-1).content, { bom: true, delimiter: ';', columns: true });
}

async function exportDocument() {
	await services.dataExport.exportJson();
	return JSON.parse(documents.sharedFiles.at(-1).content);
}

describe('CSV', () => {
	test('the file is named after its content and the local day', async () => {
		clock.setTime('2027-01-07 23:30');
		await services.dataExport.exportCsv('measurements');

		expect(documents.sharedFiles).toMatchObject([
			{ fileName: 'dozelo-medicoes-2027-01-07.csv', mimeType: 'text/csv' },
		]);
	});

	test('a reading has its local date and time, values and class', async () => {
		clock.setTime('2027-01-07 23:30');
		await services.measurements.createMeasurement({
			kind: 'glucose',
			glucoseMgDl: 110,
			context: 'fasting',
		});

		expect(await exportRows('measurements')).toEqual([
			{
				Data: '07/01/2027',
				Hora: '23:30',
				Tipo: 'Glicemia',
				'Sistólica (mmHg)': '',
				'Diastólica (mmHg)': '',
				'Pulso (bpm)': '',
				'Glicemia (mg/dL)': '110',
				Momento: 'Em jejum',
				Classificação: 'Alterada',
				Observações: '',
			},
		]);
	});

	test('low pressure is not classed as normal', async () => {
		await services.measurements.createMeasurement({ kind: 'bp', systolic: 70, diastolic: 40 });

		expect(await exportRows('measurements')).toMatchObject([{ Classificação: 'Pressão baixa' }]);
	});

	test('a deleted reading is left out', async () => {
		const { id } = await services.measurements.createMeasurement(BLOOD_PRESSURE);
		await services.measurements.deleteMeasurement(id);

		expect(await exportRows('measurements')).toEqual([]);
	});

	test('more than a page of readings appears once each, oldest first', async () => {
		const notes = Array.from({ length: EXPORT_PAGE_SIZE + 1 }, (_, index) => `Medição ${index}`);
		for (const note of notes) {
			clock.advanceTime(1);
			await services.measurements.createMeasurement({ ...BLOOD_PRESSURE, notes: note });
		}

		expect((await exportRows('measurements')).map((row) => row.Observações)).toEqual(notes);
	});

	test('a medication has its schedule as a sentence', async () => {
		await services.medications.createMedication(WARFARIN);

		expect(await exportRows('medications')).toMatchObject([
			{
				Remédio: 'Varfarina',
				'Como tomar': '½ comprimido às 08:00, todos os dias.',
				Início: '07/01/2027',
				Situação: 'Em uso',
			},
		]);
	});

	test('a medication past its end date is finished', async () => {
		await services.medications.createMedication({ ...WARFARIN, endDate: '2027-01-08' });
		clock.setTime('2027-01-09 07:00');

		expect(await exportRows('medications')).toMatchObject([{ Situação: 'Concluído' }]);
	});

	test('doses have a decimal comma and their status at the time of the export', async () => {
		const { id } = await services.medications.createMedication(WARFARIN);
		clock.setTime('2027-01-07 08:05');
		await services.doses.recordDoses([`${id}_20270107_0800`], 'taken');
		clock.setTime('2027-01-08 12:00');

		expect((await exportRows('doseEvents')).slice(0, 3)).toMatchObject([
			{
				Data: '07/01/2027',
				Quantidade: '0,5',
				Situação: 'Tomada',
				'Hora em que tomou ou pulou': '08:05',
			},
			{ Data: '08/01/2027', Situação: 'Esquecida', 'Hora em que tomou ou pulou': '' },
			{ Data: '09/01/2027', Situação: 'Pendente' },
		]);
	});

	test('an appointment has its type and status in Portuguese', async () => {
		await services.appointments.scheduleAppointment({
			type: 'exam',
			title: 'Hemograma',
			startsAt: clock.getNow().getTime(),
		});

		expect(await exportRows('appointments')).toMatchObject([
			{ Tipo: 'Exame', Título: 'Hemograma', Situação: 'Agendado' },
		]);
	});

	test.each(['medications', 'doseEvents', 'measurements', 'appointments'])(
		'no text that the patient typed in %s is a formula',
		async (resource) => {
			const text = '=1+1';
			await services.medications.createMedication({
				...WARFARIN,
				name: text,
				ingredient: text,
				strength: text,
				notes: text,
			});
			await services.measurements.createMeasurement({ ...BLOOD_PRESSURE, notes: text });
			await services.appointments.scheduleAppointment({
				type: 'exam',
				startsAt: 1,
				title: text,
				place: text,
				notes: text,
			});

			const cells = (await exportRows(resource)).flatMap(Object.values);

			expect(new Set(cells.filter((cell) => cell.includes(text)))).toEqual(new Set([`'${text}`]));
		},
	);
});

describe('JSON', () => {
	test('the profile has the email and the storage consent', async () => {
		expect((await exportDocument()).profile).toMatchObject({
			email: 'maria@example.com',
			displayName: 'Maria',
			storageConsentAcceptedAt: '2027-01-07T10:00:00.000Z',
		});
	});

	test('a record has its stored fields, with notes as typed and no upload state', async () => {
		const { id } = await services.measurements.createMeasurement({
			...BLOOD_PRESSURE,
			notes: '=13/8',
		});

		expect((await exportDocument()).measurements).toEqual([
			{
				...BLOOD_PRESSURE,
				id,
				pulse: null,
				glucoseMgDl: null,
				context: null,
				source: 'manual',
				class: 'stage1',
				notes: '=13/8',
				measuredAt: '2027-01-07T10:00:00.000Z',
				updatedAt: '2027-01-07T10:00:00.000Z',
				deletedAt: null,
			},
		]);
	});

	test('a deleted record is included, because it is still stored', async () => {
		const { id } = await services.measurements.createMeasurement(BLOOD_PRESSURE);
		await services.measurements.deleteMeasurement(id);

		expect((await exportDocument()).measurements).toMatchObject([
			{ id, deletedAt: '2027-01-07T10:00:00.000Z' },
		]);
	});

	test('a dose without an action is not dated 1970', async () => {
		await services.medications.createMedication(WARFARIN);

		expect((await exportDocument()).doseEvents[0].recordedAt).toBeNull();
	});

	test('offline, the sharing history is null instead of empty', async () => {
		expect((await exportDocument()).sharingHistory).toBeNull();
	});
});
