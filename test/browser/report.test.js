import { execFileSync } from 'node:child_process';

import { formatDate, formatTime } from '@/lib/format';
import { buildReportHtml } from '@/lib/report';
import { launchChromium } from '@/test/helpers/chromium';
import { buildSampleReport } from '@/test/helpers/report';

let browser;

beforeAll(async () => {
	browser = await launchChromium();
});

afterAll(() => browser.close());

async function printPdf(report) {
	const page = await browser.newPage();
	await page.setContent(buildReportHtml(report));
	const pdf = await page.pdf({ preferCSSPageSize: true });
	await page.close();
	return pdf;
}

/** Prints `report` and returns the text of each page, with runs of spaces collapsed. */
async function readPages(report) {
	const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
		input: await printPdf(report),
		encoding: 'utf8',
	});
	return text.replace(/ +/g, ' ').split('\f').slice(0, -1);
}

describe('90 days of eight medications, every alert type and notes of any length', () => {
	const report = buildSampleReport(90);
	report.measurements.forEach((measurement, index) => {
		const wordCount = index % 40 === 0 ? 120 : index % 3;
		measurement.notes = `start${index} ${'tontura '.repeat(wordCount)}end${index}`;
	});
	let pages;

	beforeAll(async () => {
		pages = await readPages(report);
	});

	test.each([
		['patient', 'Maria Aparecida da Silva'],
		['period', '10/10/2026 a 07/01/2027'],
		['allergies', 'Alergias: Penicilina'],
		['disclaimer', 'não substitui consulta'],
		['alert readings', /Pressão muito alta, \d+ medições: 18\d\/10\d/],
		['means', 'Média da manhã'],
		['charts', /(\d\d\/\d\d ){3}07\/01/],
		['last medication with its adherence', /Sinvastatina 20 mg .* 9\d%/],
	])('page one has the %s', (name, expectedText) => {
		expect(pages[0]).toMatch(expectedText);
	});

	test('every measurement row appears whole and exactly once', () => {
		const expectedMarkers = report.measurements.flatMap((_, index) => [
			`start${index}`,
			`end${index}`,
		]);
		expect(
			pages
				.join('')
				.match(/(start|end)\d+/g)
				.sort(),
		).toEqual(expectedMarkers.sort());
	});

	test('every dose row appears exactly once, in order', () => {
		const expectedRows = report.doses.map(
			({ scheduledAt, medicationName }) =>
				`${formatDate(scheduledAt)} ${formatTime(scheduledAt)} ${medicationName}`,
		);
		expect(pages.join('').match(/\S+\/\d{4} \d\d:\d\d [A-Z]\w+/g)).toEqual(expectedRows);
	});

	test('every table page starts with its column headings', () => {
		const hasHeadings = (page) => /Data e hora|Horário/.test(page.split(/\d/)[0]);
		expect(pages.slice(1).filter((page) => !hasHeadings(page))).toEqual([]);
	});
});

test('the paper is A4', async () => {
	const input = await printPdf(buildSampleReport(1));
	expect(execFileSync('pdfinfo', ['-'], { input, encoding: 'utf8' })).toContain('(A4)');
});

test('a note with HTML characters prints as typed', async () => {
	const report = buildSampleReport(1);
	report.measurements[0].notes = '<b>& &amp; "{{x}}" </table>';
	expect((await readPages(report))[1]).toContain('<b>& &amp; "{{x}}" </table>');
});

test('an empty period is one page that says there are no records', async () => {
	const report = { ...buildSampleReport(30), medications: [], doses: [], measurements: [] };
	expect(await readPages(report)).toEqual([
		expect.stringContaining('Nenhum registro neste período.'),
	]);
});
