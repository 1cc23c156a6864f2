import { FONT_SIZES } from '@/constants/fontSizes';
import { PREVIEW_URL } from '@/dev/urls';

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
	page.setDefaultTimeout(90_000);
	// Without Fast Refresh, a file that is saved meanwhile cannot reload the page.
	await page.routeWebSocket(/\/(hot|message)$/, () => {});
	page.on('load', () => page.addStyleTag({ content: buildFontScaleCss(fontScale) }));
	// The first request builds the bundle.
	await page.goto(PREVIEW_URL, { timeout: 600_000 });
	await page.getByRole('button').first().waitFor();
	return page;
}

/** Navigates `page` to `route` without a reload. */
export function openRoute(page, route) {
	return page.evaluate((href) => window.dozelo.router.navigate(href), route);
}

export function clickButton(page, name) {
	return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page, name, text) {
	return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** From Welcome, signs in (`Entrar`) or creates an account (`Criar conta`), by `actionName`. */
export async function submitCredentials(page, actionName, { email, password }) {
	await clickButton(page, actionName);
	await fillField(page, 'E-mail', email);
	await fillField(page, 'Senha', password);
	await clickButton(page, actionName);
}

export async function readConnectionCode(page) {
	const label = await page.getByLabel(/^Código de conexão: /).getAttribute('aria-label');
	return label.split(': ')[1].replaceAll(', ', '');
}
