import { parseTranscript } from '@/lib/voiceParser';

describe('blood pressure', () => {
	const expectPressure = (transcript, systolic, diastolic, pulse) =>
		expect(parseTranscript(transcript)).toEqual({
			kind: 'bp',
			systolic,
			diastolic,
			pulse,
			glucoseMgDl: null,
			context: null,
		});

	test.each([
		'pressão 13 por 8',
		'treze por oito',
		'13x8',
		'máxima 13 e mínima 8',
		'13 por oito e meia hora depois melhorei',
		'13/8',
		'13 × 8',
		'  PRESSAO  Treze POR Oito. ',
		'pressão: 130 sobre 80',
		'bom dia, 13/8',
		'pressão 13 por 8 da manhã',
		'às sete e meia deu treze por oito',
		'pressão 13 por 8 às 7:30',
		'às 7h 13 por 8',
		'às 7 horas e 13 por 8',
		'13 por 8 por volta das 7',
		'dia 7/1 a pressão foi 13 por 8',
		'07/01/2027 13/8',
		'tomei losartana 50 e a pressão ficou 13 por 8',
		'medi no pulso 13 por 8',
		'treze por oito uma hora depois',
		'treze por oito um pouco alta',
		'pressão 13 por 8 e glicemia 110',
	])('reads "%s" as 130/80', (transcript) => expectPressure(transcript, 130, 80, null));

	test.each([
		['minha pressão deu cento e quarenta e dois por noventa', 142, 90],
		['doze e meio por oito', 125, 80],
		['12,5 por 8', 125, 80],
		['doze vírgula oito por oito e meio', 128, 85],
		['13 por 85', 130, 85],
		['cento vinte por oitenta', 120, 80],
		['quatorze por nove', 140, 90],
		['29 por 30', 290, 30],
		['vinte e sete por quinze', 270, 150],
	])('reads "%s" as %i/%i', (transcript, systolic, diastolic) =>
		expectPressure(transcript, systolic, diastolic, null),
	);

	test.each([
		['130 por 85 pulso 72', 130, 85, 72],
		['pulso 72, 130 por 85', 130, 85, 72],
		['13 por 8, 72 batimentos por minuto', 130, 80, 72],
		['16 por 10 e 72 de pulso', 160, 100, 72],
		['cento e sessenta por cem e setenta e dois de pulso', 160, 100, 72],
		['13 por 8 com frequência cardíaca de sessenta e oito', 130, 80, 68],
		['13 por 8 pulso 25', 130, 80, 25],
	])('reads the pulse in "%s"', expectPressure);

	test.each([
		['pressão alta', null, null],
		['pressão 130', null, null],
		['pressão 13 por 8, não, 14 por 9', null, null],
		['pressão 13 por 8 e depois 14 por 9', null, null],
		['13 ou 14 por 8', null, 80],
		['um trinta por oitenta', null, 80],
		['13 por 8, quer dizer, 9', 130, null],
		['130 por 80 e 5', 130, null],
		['cento e trinta por oitenta e', 130, null],
		['cento e trinta por oito meia', 130, null],
		['cento e pouco por oito', null, 80],
		['130,5 por 80', null, 80],
		['1300 por 80', null, 80],
	])('leaves the uncertain values of "%s" blank', (transcript, systolic, diastolic) =>
		expectPressure(transcript, systolic, diastolic, null),
	);
});

describe('glucose', () => {
	const expectGlucose = (transcript, glucoseMgDl, context) =>
		expect(parseTranscript(transcript)).toEqual({
			kind: 'glucose',
			systolic: null,
			diastolic: null,
			pulse: null,
			glucoseMgDl,
			context,
		});

	test.each([
		['glicemia 110 em jejum', 110, 'fasting'],
		['açúcar cento e oitenta depois do almoço', 180, 'postMeal'],
		['glicemia 25', 25, null],
		['glicemia 15 em jejum', 15, 'fasting'],
		['glicemia seiscentos e cinquenta', 650, null],
		['98 em jejum', 98, 'fasting'],
		['110 mg/dL', 110, null],
		['minha glicose é noventa e oito', 98, null],
		['glicemia pós-prandial de 150', 150, 'postMeal'],
		['glicemia aleatória 150', 150, 'random'],
	])('reads "%s"', expectGlucose);

	test.each([
		['às 7 horas a glicose estava 98', 98, null],
		['glicose 98 às sete e vinte e cinco', 98, null],
		['glicose 98 às 7h30 do dia 15 de março', 98, null],
		['6 e meia da manhã glicose 98', 98, null],
		['glicose do meio-dia 25', 25, null],
		['glicemia cento e vinte duas horas depois do jantar', 120, 'postMeal'],
		['glicemia 200 30 minutos após o café', 200, 'postMeal'],
		['glicemia 95 com jejum de 8 horas', 95, 'fasting'],
		['glicemia 140 meia hora depois do almoço', 140, 'postMeal'],
		['depois que comi, glicemia 180', 180, 'postMeal'],
		['glicemia antes da insulina 250', 250, null],
		['glicemia 250, apliquei 20 unidades', 250, null],
		['glicemia um pouco alta, 180', 180, null],
		['tenho diabetes tipo 2, deu 180', 180, null],
		['500 mg de metformina e glicemia 130', 130, null],
	])('ignores the other numbers in "%s"', expectGlucose);

	test.each([
		'glicemia 110 antes do café',
		'glicemia 110 ao acordar',
		'glicemia 110, não estava em jejum',
		'glicemia 110 sem jejum',
		'glicemia 110 depois da caminhada',
		'glicemia 110 em jejum depois do almoço',
	])('does not guess a context for "%s"', (transcript) => expectGlucose(transcript, 110, null));

	test.each([
		'glicemia',
		'glicemia às 7 horas',
		'glicemia 110, não, 120',
		'glicemia ontem 110 hoje 120',
		'glicemia duzentos e pouco',
		'glicemia acima de 300',
		'glicemia cento e',
		'glicemia 100 e 20',
		'glicemia um um zero',
		'glicemia mil e cem',
		'glicemia 5,5',
		'glicemia 1.000',
		'glicemia alta, tomei 30',
		'glicemia um pouco alta',
		'glicemia 13 por 8',
		'diabetes tipo 2',
		'glicemia 15 socorro, ontem era 110',
	])('leaves the value of "%s" blank', (transcript) => expectGlucose(transcript, null, null));
});

test.each(['bom dia', '', '110', 'são 7 horas', 'constructor'])(
	'returns null for "%s"',
	(transcript) => {
		expect(parseTranscript(transcript)).toBeNull();
	},
);

test('returns null for a transcript of more than 500 characters', () => {
	expect(parseTranscript('glicemia 110'.padEnd(501, ' a'))).toBeNull();
});
