import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDocuments } from '@/device/documents';

// expo-file-system needs no mock here: jest-expo loads the library's own in-memory file system.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const documents = createDocuments();

beforeEach(() => {
	printToFileAsync.mockImplementation(async ({ html }) => {
		const file = new File(Paths.cache, 'Print', 'output.pdf');
		file.create({ intermediates: true });
		file.write(html);
		return { uri: file.uri, numberOfPages: 1 };
	});
});

afterEach(() => documents.deleteAllFiles());

test('prints on A4 at a fixed text size', async () => {
	await documents.printPdf({ html: 'report', fileName: 'report.pdf' });
	expect(printToFileAsync).toHaveBeenLastCalledWith(
		expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
	);
});

test.each([
	['printPdf', 'html'],
	['writeTextFile', 'content'],
])('%s replaces the file with the same name', async (method, contentKey) => {
	await documents[method]({ [contentKey]: 'first version', fileName: 'report.pdf' });
	const file = new File(
		await documents[method]({ [contentKey]: 'pressão', fileName: 'report.pdf' }),
	);
	expect([file.name, await file.text()]).toEqual(['report.pdf', 'pressão']);
});

test('shares a file with its MIME type', async () => {
	await documents.shareFile({ uri: 'file:///report.pdf', mimeType: 'application/pdf' });
	expect(shareAsync).toHaveBeenCalledWith('file:///report.pdf', { mimeType: 'application/pdf' });
});

test('deleteAllFiles also removes a PDF that was printed and never moved', async () => {
	const uris = [
		await documents.printPdf({ html: 'report', fileName: 'report.pdf' }),
		await documents.writeTextFile({ content: 'data', fileName: 'data.csv' }),
		(await printToFileAsync({ html: 'interrupted' })).uri,
	];
	await documents.deleteAllFiles();
	expect(uris.filter((uri) => new File(uri).exists)).toEqual([]);
});

test('deleteAllFiles succeeds when nothing was exported', async () => {
	await expect(documents.deleteAllFiles()).resolves.toBeUndefined();
});
