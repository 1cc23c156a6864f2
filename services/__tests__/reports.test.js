import { insertRecord } from '@/db/records';
import { users } from '@/db/tables';
import { createMeasurementService } from '@/services/measurements';
import { createReportService } from '@/services/reports';
import { createFakeDocuments } from '@/test/fakes/documents';
import { buildGlucose, buildPressure, toInstant } from '@/test/helpers/measurements';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';
import { extractText } from '@/test/helpers/report';

const USER = {
	id: 'user',
	authSubject: 'user',
	displayName: 'Maria',
	timeZone: 'America/Sao_Paulo',
	createdAt: 1,
	disclaimerAcceptedAt: 1,
	storageConsentVersion: '1',
	storageConsentAcceptedAt: 1,
};

/** Creates a phone at 07:00 on 2027-01-07. `readReport` covers that day to 2027-01-10. */
async function createPhone(profile) {
	const phone = createOfflinePhone('2027-01-07 07:00', { documents: createFakeDocuments() });
	await phone.database.write((db) =>
		insertRecord(db, users, { ...USER, ...profile }, phone.clock.getNow()),
	);

	return {
		...phone,
		addMeasurement: createMeasurementService(phone).createMeasurement,
		async readReport({ now = '2027-01-12 12:00', ...overrides } = {}) {
			phone.clock.setTime(now);
			await phone.doses.reconcileDoses();
			const request = {
				startDate: '2027-01-07',
				endDate: '2027-01-10',
				sections: ['medications', 'bp', 'glucose', 'doses'],
			};
			await createReportService(phone).shareReport({ ...request, ...overrides });
			return extractText(phone.documents.sharedFiles.at(-1).content);
		},
	};
}

describe('period and sections', () => {
	test('includes the whole first and last day, and nothing outside them', async () => {
		const phone = await createPhone();
		for (const dateTime of [
			'2027-01-06 23:59',
			'2027-01-07 00:00',
			'2027-01-10 23:59',
			'2027-01-11 00:00',
		]) {
			await phone.addMeasurement(buildPressure(120, 80, dateTime));
		}
		expect((await phone.readReport()).match(/\S+\/2027 \d\d:\d\d/g)).toEqual([
			'07/01/2027 00:00',
			'10/01/2027 23:59',
		]);
	});

	test('an empty period says that there are no records', async () => {
		const phone = await createPhone();
		expect(await phone.readReport()).toContain('Nenhum registro neste período.');
	});

	test('more than 12 months is refused before a file is written', async () => {
		const phone = await createPhone();
		await expect(phone.readReport({ startDate: '2026-01-10' })).rejects.toThrow('12 meses');
		expect(phone.documents.listFiles()).toEqual([]);
	});

	test('a section that is left out appears nowhere, alerts included', async () => {
		const phone = await createPhone();
		await phone.addMedication();
		await phone.addMeasurement(buildPressure(120, 80));
		await phone.addMeasurement(buildGlucose(345, 'fasting'));
		expect(await phone.readReport({ sections: ['bp'] })).not.toMatch(/Losartana|Glicemia|345/);
	});
});

describe('medications', () => {
	test('adherence counts the taken, skipped and missed doses of the period', async () => {
		const phone = await createPhone();
		await phone.addMedication();
		phone.clock.setTime('2027-01-08 08:00');
		await phone.takeDose('2027-01-07 08:00');
		await phone.takeDose('2027-01-07 20:00');
		await phone.doses.recordDoses([(await phone.findDose('2027-01-08 08:00')).id], 'skipped');
		expect(await phone.readReport()).toMatch(/Losartana 50 mg [^.]+\. 2 1 5 25%/);
	});

	test('a deleted medication keeps its doses', async () => {
		const phone = await createPhone();
		const { id } = await phone.addMedication();
		phone.clock.setTime('2027-01-07 08:05');
		await phone.takeDose('2027-01-07 08:00');
		await phone.medications.deleteMedication(id);

		const text = await phone.readReport();

		expect(text).toMatch(/Losartana 50 mg Excluído em 07\/01\/2027\. [^.]+\. 1 0 0 100%/);
		expect(text).toContain('07/01/2027 08:00 Losartana 50 mg 1 comprimido Tomada 07/01/2027 08:05');
	});

	test('a medication that ended before the period is left out', async () => {
		const phone = await createPhone();
		await phone.addMedication({ endDate: '2027-01-07' });
		expect(await phone.readReport({ startDate: '2027-01-08' })).not.toContain('Losartana');
	});

	test('a medication without a due dose has no data instead of a percentage', async () => {
		const phone = await createPhone();
		const { id } = await phone.addMedication();
		await phone.medications.pauseMedication(id);
		expect(await phone.readReport()).toMatch(/Losartana 50 mg Pausado\. [^%]+ Sem dados/);
	});

	test('a dose that is scheduled for later today is not listed', async () => {
		const phone = await createPhone();
		await phone.addMedication();
		const text = await phone.readReport({ now: '2027-01-07 09:00', endDate: '2027-01-07' });
		expect(text.match(/\d\d:\d\d(?= Losartana)/g)).toEqual(['08:00']);
	});

	test('as-needed doses are counted outside adherence', async () => {
		const phone = await createPhone();
		await phone.addMedication();
		const { id } = await phone.addMedication({ name: 'Dipirona', isAsNeeded: true, times: [] });
		await phone.doses.logAsNeededDose(id);

		const text = await phone.readReport();

		expect(text).toContain('1 dose avulsa no período. – – – Não se aplica');
		expect(text).toContain('adesão geral de 0%');
	});

	test('a finished course shows all of its doses', async () => {
		const phone = await createPhone();
		await phone.addMedication({
			name: 'Amoxicilina',
			times: ['06:00', '14:00', '22:00'],
			firstDoseAt: toInstant('2027-01-07 14:00'),
			totalDoseCount: 21,
		});
		const text = await phone.readReport({ now: '2027-01-20 12:00', endDate: '2027-01-20' });
		expect(text).toMatch(/Concluído\. [^%]*de 8 em 8 horas[^%]* 0 0 21 0%/);
	});

	test('an interval has doses only on its days', async () => {
		const phone = await createPhone();
		await phone.addMedication({
			name: 'Varfarina',
			strength: null,
			doseAmount: 0.5,
			times: ['18:00'],
			intervalDays: 2,
		});
		expect((await phone.readReport()).match(/\S+(?= 18:00 Varfarina ½ comprimido)/g)).toEqual([
			'07/01/2027',
			'09/01/2027',
		]);
	});

	test('each time of day shows its own amount', async () => {
		const phone = await createPhone();
		await phone.addMedication({
			name: 'Insulina NPH',
			strength: null,
			doseAmount: 20,
			doseUnit: 'UI',
			times: ['07:00', '22:00'],
			amountByTime: { '22:00': 10 },
		});

		const text = await phone.readReport();

		expect(text).toContain('20 UI às 07:00 e 10 UI às 22:00');
		expect(text).toContain('08/01/2027 22:00 Insulina NPH 10 UI');
	});
});

test.each([
	['Penicilina', 'Alergias: Penicilina'],
	[null, 'Alergias: não informadas'],
])('prints the allergies %j', async (allergies, expectedText) => {
	const phone = await createPhone({ allergies });
	expect(await phone.readReport()).toContain(expectedText);
});

test('the alert summary lists the latest and the most severe readings, and counts the rest', async () => {
	const phone = await createPhone();
	for (const [minute, value] of [22, 65, 40, 66, 50, 60, 69].entries()) {
		await phone.addMeasurement(buildGlucose(value, 'random', `2027-01-07 08:0${minute}`));
	}
	const textWithoutDates = (await phone.readReport()).replace(/ \(07\/01[^)]+\)/g, '');
	expect(textWithoutDates).toContain('7 medições: 69 ; 60 ; 50 ; 40 ; 22 e mais 2');
});

test("no field of the patient's text becomes HTML", async () => {
	const text = '<img src="x">';
	const phone = await createPhone({ displayName: text, allergies: text });
	await phone.addMedication({ name: text, strength: text, ingredient: `${text}!` });
	await phone.addMeasurement({ ...buildPressure(120, 80), notes: text });
	await phone.readReport();
	expect(phone.documents.sharedFiles[0].content).not.toContain('<img');
});
