// `npm run screenshots [-- VARIANT...]`: captures every screen from a running `npm run dev`.
import '@/dev/screenshots/environment';

import fs from 'node:fs';

import { captureEmptyAccount, captureFullAccount } from '@/dev/screenshots/scenarios';
import { launchChromium } from '@/test/helpers/chromium';
import { openPreview } from '@/test/helpers/preview';

const VARIANTS = {
	'small-light': { width: 360, height: 640 },
	'small-dark': { width: 360, height: 640, colorScheme: 'dark' },
	'large-light': { width: 390, height: 844 },
	'large-dark': { width: 390, height: 844, colorScheme: 'dark' },
	'small-text-200': { width: 360, height: 640, fontScale: 2 },
};
const RENDER_DELAY_MS = 1200;
const MAX_VIEWPORT_COUNT = 10;

/** Runs in the page. Scrolls the visible screen by `viewportCount`, and returns whether it moved. */
function scrollViewports(viewportCount) {
	const scrollView = document
		.elementsFromPoint(innerWidth / 2, innerHeight / 2)
		.find((element) => getComputedStyle(element).overflowY === 'auto');
	const previousTop = scrollView?.scrollTop;
	scrollView?.scrollBy(0, viewportCount * (scrollView.clientHeight - 40));
	return scrollView?.scrollTop !== previousTop;
}

/** Returns `captureScreen(name, viewportCount?)`, which saves a PNG per viewport of the screen. */
function createScreenCapture(page, outputDirectory) {
	return async function captureScreen(name, viewportCount = MAX_VIEWPORT_COUNT) {
		await page.waitForTimeout(RENDER_DELAY_MS);
		for (let index = 0; index < viewportCount; index += 1) {
			if (index > 0 && !(await page.evaluate(scrollViewports, 1))) break;
			await page.waitForTimeout(RENDER_DELAY_MS / 6);
			await page.screenshot({ path: `${outputDirectory}/${name}-${index}.png` });
		}
		await page.evaluate(scrollViewports, -viewportCount);
	};
}

async function captureVariants(variantNames) {
	const browser = await launchChromium();
	for (const name of variantNames) {
		if (!VARIANTS[name])
			throw new Error(`Variant "${name}" is not one of ${Object.keys(VARIANTS)}.`);
		const outputDirectory = `artifacts/screenshots/${name}`;
		fs.rmSync(outputDirectory, { recursive: true, force: true });
		for (const captureScenario of [captureEmptyAccount, captureFullAccount]) {
			const page = await openPreview(browser, VARIANTS[name]);
			await captureScenario(page, createScreenCapture(page, outputDirectory));
			await page.close();
		}
		console.log(`Saved ${outputDirectory}`);
	}
	await browser.close();
}

captureVariants(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(VARIANTS));
