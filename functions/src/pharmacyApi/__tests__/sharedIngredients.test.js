import { findSharedIngredients } from '../sharedIngredients';

function findSharedNames(...medications) {
	return findSharedIngredients(medications).map(({ ingredient }) => ingredient);
}

test.each([
	['losartana', 'LOSARTANA POTÁSSICA', 'losartana'],
	['cloridrato de metformina', 'Metformina', 'metformina'],
	['metformina (cloridrato)', 'metformina, cloridrato', 'metformina'],
	['succinato de metoprolol', 'tartarato de metoprolol', 'metoprolol'],
	['hemifumarato de bisoprolol', 'fumarato de bisoprolol', 'bisoprolol'],
	['dipirona monoidratada', 'dipirona sódica', 'dipirona'],
	['pantoprazol sódico sesqui-hidratado', 'pantoprazol magnésico di-hidratado', 'pantoprazol'],
	['alendronato de sódio tri-hidratado', 'alendronato sódico', 'alendronato'],
	['fosfato dissódico de dexametasona', '21-acetato de dexametasona', 'dexametasona'],
	['carbonato de cálcio', 'citrato de cálcio', 'calcio'],
	['hidroclorotiazida; valsartana', 'Losartana + Hidroclorotiazida', 'hidroclorotiazida'],
	['ÁCIDO  ACETILSALICÍLICO', 'acido acetilsalicilico', 'acido acetilsalicilico'],
])('matches "%s" with "%s"', (first, second, expectedName) => {
	expect(findSharedNames({ ingredient: first }, { ingredient: second })).toEqual([expectedName]);
});

test.each([
	['cloridrato de metformina', 'cloridrato de sertralina'],
	['losartana potássica', 'cloreto de potássio'],
	['losartana potássica', 'diclofenaco potássico'],
	['cloreto de sódio', 'cloreto de potássio'],
	['carbonato de cálcio', 'carbonato de lítio'],
	['alendronato de sódio', 'montelucaste de sódio'],
	['ácido fólico', 'ácido acetilsalicílico'],
	['hidróxido de sódio', 'hidróxido de magnésio'],
	['fosfato de sódio dibásico', 'fosfato de cálcio dibásico'],
	['omeprazol', 'esomeprazol'],
	['vitamina B12', 'vitamina B1'],
])('does not match "%s" with "%s"', (first, second) => {
	expect(findSharedNames({ ingredient: first }, { ingredient: second })).toEqual([]);
});

test.each(['Losartana', 'losartana 50', 'Losartana 12,5mg', 'Losartana + HCTZ 50/12,5 mg'])(
	'compares the name "%s" when the medication has no ingredient',
	(name) => {
		expect(
			findSharedNames({ name, ingredient: null }, { ingredient: 'losartana potássica' }),
		).toEqual(['losartana']);
	},
);

test('does not match a medication with itself', () => {
	const ingredient = 'dipropionato de betametasona; fosfato dissódico de betametasona';

	expect(findSharedNames({ ingredient })).toEqual([]);
});
