import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/helpers/renderApp';

test('a new account is invited to add its first medication', async () => {
	await renderApp();

	expect(
		await screen.findByRole('button', { name: 'Adicionar seu primeiro remédio' }),
	).toBeOnTheScreen();
});
