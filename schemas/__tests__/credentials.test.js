import { signInSchema, signUpSchema } from '@/schemas/credentials';

const VALUES = { email: 'maria@example.com', password: 'x'.repeat(8) };

const getFirstMessage = (schema, overrides) =>
	schema.safeParse({ ...VALUES, ...overrides }).error?.issues[0].message;

test.each([' Maria@Example.com ', 'maria@example. com'])('the email %j is normalized', (email) => {
	expect(signInSchema.parse({ ...VALUES, email }).email).toBe('maria@example.com');
});

test.each([
	[' ', 'Digite o seu e-mail.'],
	['maria', 'Confira o e-mail.'],
	['maria@example,com', 'Confira o e-mail.'],
	[`${'a'.repeat(250)}@example.com`, 'Use no máximo 254 caracteres.'],
])('the email %#, which is invalid, names its problem', (email, expected) => {
	expect(getFirstMessage(signInSchema, { email })).toContain(expected);
});

test('a password keeps its spaces and its case', () => {
	const password = ` X${VALUES.password} `;

	expect(signUpSchema.parse({ ...VALUES, password }).password).toBe(password);
});

test('a new password needs 8 characters', () => {
	expect(getFirstMessage(signUpSchema, { password: 'x'.repeat(7) })).toContain('pelo menos 8');
});

test('sign-in accepts a shorter password that was set on the reset page', () => {
	expect(signInSchema.safeParse({ ...VALUES, password: 'x'.repeat(6) }).success).toBe(true);
});
