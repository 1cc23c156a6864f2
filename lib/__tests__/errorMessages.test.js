import { getErrorText, isExpectedError } from '@/lib/errorMessages';

test('an unknown email and a wrong password get the same message', () => {
	const codes = ['auth/user-not-found', 'auth/wrong-password', 'auth/invalid-credential'];
	const messages = new Set(codes.map((code) => getErrorText({ code })));

	expect([...messages]).toEqual([expect.stringContaining('O e-mail ou a senha não conferem')]);
});

test("a callable's refusal is explained by its reason", () => {
	const error = { code: 'functions/resource-exhausted', details: { reason: 'rateLimited' } };

	expect(getErrorText(error)).toContain('muitos pedidos');
});

test('an unexpected error gets a generic message instead of its own', () => {
	expect(getErrorText(new TypeError('x is undefined'))).toMatch(/^Algo deu errado/);
});

test.each([
	['offline', true],
	['auth/too-many-requests', true],
	['functions/internal', false],
	[undefined, false],
])('isExpectedError of the code %s is %s', (code, expected) => {
	expect(isExpectedError({ code })).toBe(expected);
});
