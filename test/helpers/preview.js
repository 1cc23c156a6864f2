import { randomUUID } from 'node:crypto';

import { FONT_SIZES } from '@/constants/fontSizes';

export const PREVIEW_URL = 'http://localhost:8081';

/** Imitates the phone's font size setting, which the browser lacks. */
function buildFontScaleCss(fontScale) {
	return Object.entries(FONT_SIZES)
		.map(
			([name, [fontSize, lineHeight]]) =>
				`.text-${name} { font-size: calc(${fontSize} * ${fontScale}) !important;
				line-height: calc(${lineHeight} * ${fontScale}) !important; }`,
		)
		.join('\n');
}

/** Opens the browser preview on an empty phone-sized profile, and returns its Playwright page. */
export async function openPreview(
	browser,
	{ width = 390, height = 844, colorScheme = 'light', fontScale = 1 } = {},
) {
	const page = await browser.newPage({
		viewport: { width, height },
		colorScheme,
		locale: 'pt-BR',
		timezoneId: 'America/Sao_Paulo',
	});
	// Without Fast Refresh, a file that is saved meanwhile cannot reload the page.
	await page.routeWebSocket(/\/(hot|message)$/, () => {});
	page.on('load', () => page.addStyleTag({ content: buildFontScaleCss(fontScale) }));
	// The first request builds the bundle.
	await page.goto(PREVIEW_URL, { timeout: 600_000 });
	await page.getByRole('button').first().waitFor({ timeout: 120_000 });
	return page;
}

/** Creates and onboards a new account in `page`, without the screens. Returns its credentials. */
export async function signUpInPreview(page) {
	const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
	await page.evaluate(async (account) => {
		const { session } = window.dozelo.services;
		await session.signUp(account);
		await session.completeOnboarding({ displayName: 'Maria', birthYear: 1954 });
	}, credentials);
	await page.getByRole('button', { name: 'Perfil' }).waitFor();
	return credentials;
}

/** Navigates `page` to `route` without a reload. */
export function openRoute(page, route) {
	return page.evaluate((href) => window.dozelo.router.navigate(href), route);
}
