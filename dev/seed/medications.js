/** Eight medications, with 14 doses a day at four times. */
export const SAMPLE_MEDICATIONS = [
	{
		name: 'Losartana',
		ingredient: 'Losartana potássica',
		strength: '50 mg',
		times: ['08:00', '20:00'],
	},
	{
		name: 'Hidroclorotiazida',
		ingredient: 'Hidroclorotiazida',
		strength: '25 mg',
		doseAmount: 0.5,
		times: ['08:00'],
	},
	{
		name: 'Glifage',
		ingredient: 'Cloridrato de metformina',
		strength: '850 mg',
		times: ['08:00', '13:00', '20:00'],
		notes: 'Tomar junto com as refeições.',
	},
	{ name: 'Carvedilol', ingredient: 'Carvedilol', strength: '12,5 mg', times: ['08:00', '20:00'] },
	{ name: 'AAS', ingredient: 'Ácido acetilsalicílico', strength: '100 mg', times: ['13:00'] },
	{ name: 'Sinvastatina', ingredient: 'Sinvastatina', strength: '20 mg', times: ['22:00'] },
	{
		name: 'Cálcio',
		ingredient: 'Carbonato de cálcio',
		strength: '500 mg',
		times: ['13:00', '22:00'],
	},
	{
		name: 'Insulina NPH',
		ingredient: 'Insulina humana',
		doseAmount: 20,
		doseUnit: 'UI',
		times: ['08:00', '22:00'],
		amountByTime: { '08:00': 20, '22:00': 10 },
	},
].map((medication) => ({ doseAmount: 1, doseUnit: 'comprimido', weekdays: 'all', ...medication }));

export const SAMPLE_AS_NEEDED_MEDICATION = {
	name: 'Dipirona',
	ingredient: 'Dipirona',
	strength: '500 mg',
	doseAmount: 1,
	doseUnit: 'comprimido',
	isAsNeeded: true,
	times: [],
	weekdays: 'all',
	notes: 'Se tiver dor.',
};
