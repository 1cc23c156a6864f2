// Renders the app's icons and splash images from assets/images/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '@/test/helpers/chromium';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');
const BLUE_GRADIENT = 'linear-gradient(#1B74F0, #0A4FBA)';

const ON_BLUE = { frontColor: '#FFFFFF', backColor: '#8FD0FF' };
const ON_LIGHT = { frontColor: '#0B5CD5', backColor: '#6DB8FF' };
const ON_DARK = { frontColor: '#FFFFFF', backColor: '#4C9AFF' };
// Android tints these images itself and reads only their alpha channel.
const MONOCHROME = { frontColor: '#FFFFFF', backColor: '#FFFFFF' };

// `logoScale` is the logo's share of the image width. Android masks an adaptive icon to a circle of
// 61% of that width, and a splash image to a circle too.
const IMAGES = [
	{ fileName: 'icon.png', logoScale: 0.68, background: BLUE_GRADIENT, ...ON_BLUE },
	{ fileName: 'android-icon-foreground.png', logoScale: 0.42, ...ON_BLUE },
	{ fileName: 'android-icon-monochrome.png', logoScale: 0.42, ...MONOCHROME },
	{ fileName: 'notification-icon.png', logoScale: 0.92, size: 96, ...MONOCHROME },
	{ fileName: 'splash-icon.png', logoScale: 0.8, ...ON_LIGHT },
	{ fileName: 'splash-icon-dark.png', logoScale: 0.8, ...ON_DARK },
];

async function renderImage(page, logoSvg, image) {
	const { fileName, logoScale, frontColor, backColor, size = 1024, background = 'none' } = image;
	await page.setViewportSize({ width: size, height: size });
	await page.setContent(`
		<style>
			body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
			svg { width: ${logoScale * 100}%; --front-color: ${frontColor}; --back-color: ${backColor} }
		</style>
		${logoSvg}
	`);
	await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
}

async function renderIcons() {
	const logoSvg = await readFile(path.join(IMAGE_DIRECTORY, 'logo.svg'), 'utf8');
	const browser = await launchChromium();
	try {
		const page = await browser.newPage();
		for (const image of IMAGES) await renderImage(page, logoSvg, image);
	} finally {
		await browser.close();
	}
}

renderIcons();
