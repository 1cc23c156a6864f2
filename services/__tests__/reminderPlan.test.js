import { DAY_MS } from '@/constants/time';
import { createOfflinePhone } from '@/test/helpers/offlinePhone';

const APPOINTMENT = {
	type: 'appointment',
	title: 'Cardiologista',
	place: 'UBS Centro',
	startsAt: Date.parse('2027-01-10T14:00-03:00'),
	reminderOffsetMin: 1440,
};

let phone;

beforeEach(() => {
	phone = createOfflinePhone('2027-01-07 07:00');
});

describe('dose reminders', () => {
	test('doses at the same minute share a notification that lists them', async () => {
		await phone.addMedication();
		await phone.addMedication({ name: 'Varfarina', strength: null, doseAmount: 0.5 });

		expect((await phone.planNotifications())[0]).toMatchObject({
			title: 'Hora dos 2 remédios das 08:00',
			body: 'Losartana 50 mg: 1 comprimido\nVarfarina: ½ comprimido',
			category: 'doseGroup',
		});
	});

	test('each reminder has the amount of its time', async () => {
		await phone.addMedication({
			name: 'Insulina NPH',
			strength: null,
			doseAmount: 20,
			doseUnit: 'UI',
			amountByTime: { '20:00': 10 },
		});
		const [morning, evening] = await phone.planNotifications('dose');

		expect([morning.body, evening.body]).toEqual(['Insulina NPH: 20 UI', 'Insulina NPH: 10 UI']);
	});

	test('an as-needed medication has none', async () => {
		await phone.addMedication({ isAsNeeded: true, times: [] });

		expect(await phone.planNotifications()).toEqual([]);
	});

	test.each(['pauseMedication', 'deleteMedication'])(
		'%s also cancels a snooze and a follow-up',
		async (method) => {
			const { id } = await phone.addMedication();
			await phone.planNotifications();
			await phone.sendAction(phone.fireUntil('2027-01-07 08:01')[0], 'snooze');
			await phone.medications[method](id);

			expect(await phone.planNotifications()).toEqual([]);
		},
	);

	test('a change of times keeps the snooze of a dose that was already due', async () => {
		const { id } = await phone.addMedication();
		await phone.planNotifications();
		await phone.sendAction(phone.fireUntil('2027-01-07 08:01')[0], 'snooze');
		await phone.medications.updateMedication(id, { times: ['07:00'] });

		expect((await phone.planNotifications())[0].dateTime).toBe('2027-01-07 08:11');
	});
});

describe('follow-ups', () => {
	beforeEach(() => phone.addMedication());

	test('one asks 30 minutes after a dose whether it was taken', async () => {
		expect((await phone.planNotifications('followUp'))[0]).toMatchObject({
			dateTime: '2027-01-07 08:30',
			title: 'Já tomou o remédio das 08:00?',
		});
	});

	test('only the next 8 dose times get one', async () => {
		expect(await phone.planNotifications('followUp')).toHaveLength(8);
	});

	test('a recorded dose gets none', async () => {
		await phone.takeDose('2027-01-07 08:00');

		expect((await phone.planNotifications('followUp'))[0].dateTime).toBe('2027-01-07 20:30');
	});

	test('none interrupts a snooze', async () => {
		phone.clock.setTime('2027-01-07 08:25');
		await phone.doses.snoozeDoses([(await phone.findDose('2027-01-07 08:00')).id]);

		expect((await phone.planNotifications())[0].dateTime).toBe('2027-01-07 08:35');
	});

	test('they can be turned off', async () => {
		await phone.reminders.updateSettings({ hasFollowUp: false });

		expect(await phone.planNotifications('followUp')).toEqual([]);
	});
});

describe('appointment reminders', () => {
	test('one fires at the offset, names the day from there and opens the agenda', async () => {
		await phone.appointments.scheduleAppointment(APPOINTMENT);

		expect(await phone.planNotifications()).toMatchObject([
			{
				dateTime: '2027-01-09 14:00',
				title: 'Consulta: amanhã às 14:00',
				body: 'Cardiologista\nUBS Centro',
				data: { route: '/agenda' },
			},
		]);
	});

	test.each([{ status: 'cancelled' }, { status: 'done' }, { reminderOffsetMin: null }])(
		'%j cancels it',
		async (changes) => {
			const { id } = await phone.appointments.scheduleAppointment(APPOINTMENT);
			await phone.planNotifications();
			await phone.appointments.updateAppointment(id, changes);

			expect(await phone.planNotifications()).toEqual([]);
		},
	);
});

describe('settings', () => {
	beforeEach(async () => {
		await phone.addMedication({ stockAmount: 30 });
		await phone.appointments.scheduleAppointment(APPOINTMENT);
		await phone.planNotifications();
	});

	test('hidden names appear in no notification', async () => {
		await phone.reminders.updateSettings({ hasMedicationNames: false });
		const notifications = await phone.planNotifications();

		expect(notifications).toHaveLength(60);
		expect(JSON.stringify(notifications)).not.toMatch(/Losartana|50 mg|Cardiologista|UBS/);
	});

	test('a phone with reminders off holds no notification', async () => {
		await phone.reminders.updateSettings({ isEnabled: false });

		expect(await phone.planNotifications()).toEqual([]);
	});
});

test.each([
	{ hasFollowUp: false, dayCount: 14 },
	{ hasFollowUp: true, dayCount: 12 },
])(
	'14 daily doses at 4 times stay covered for $dayCount days (hasFollowUp: $hasFollowUp)',
	async ({ hasFollowUp, dayCount }) => {
		const allTimes = ['08:00', '12:00', '18:00', '22:00'];
		for (const timeCount of [4, 3, 2, 1, 1, 1, 1, 1]) {
			await phone.addMedication({ times: allTimes.slice(0, timeCount) });
		}
		await phone.reminders.updateSettings({ hasFollowUp });
		const endAt = phone.clock.getNow().getTime() + dayCount * DAY_MS;

		const reminders = (await phone.planNotifications('dose')).filter(
			({ fireAt }) => fireAt < endAt,
		);
		expect(new Set(reminders.flatMap(({ data }) => data.doseIds)).size).toBe(14 * dayCount);
	},
);
