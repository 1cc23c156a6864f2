import { formatDoseAmount } from '@/lib/doseFormat';

test.each([
	[0, 'comprimido', '0 comprimidos'],
	[0.5, 'comprimido', '½ comprimido'],
	[0.33, 'comprimido', '0,33 comprimido'],
	[1, 'comprimido', '1 comprimido'],
	[1.5, 'comprimido', '1 e ½ comprimido'],
	[2, 'comprimido', '2 comprimidos'],
	[0.5, 'ml', '0,5 ml'],
	[1, 'gotas', '1 gota'],
	[30, 'gotas', '30 gotas'],
	[20, 'UI', '20 UI'],
	[2, 'outro', '2 doses'],
])('%d %s reads "%s"', (amount, unit, expected) => {
	expect(formatDoseAmount(amount, unit)).toBe(expected);
});
