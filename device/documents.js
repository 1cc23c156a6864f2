import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { REPORT_PAGE } from '@/constants/report';

const { width, height, margin } = REPORT_PAGE;

const PRINT_OPTIONS = {
	width,
	height,
	// Only iOS reads `margins`. Android reads the `@page` rule of the HTML.
	margins: { top: margin, right: margin, bottom: margin, left: margin },
	// Keeps the phone's font size setting from scaling the page in Android's WebView.
	textZoom: 100,
};

/** Creates the `Documents` adapter, which keeps its files in the app's private cache. */
export function createDocuments() {
	const outputDirectory = new Directory(Paths.cache, 'exports');
	// expo-print writes here. A PDF remains if the process is terminated before it is moved.
	const printDirectory = new Directory(Paths.cache, 'Print');

	function prepareOutputFile(fileName) {
		outputDirectory.create({ idempotent: true });
		return new File(outputDirectory, fileName);
	}

	return {
		/** Renders `html` as an A4 PDF, replaces any file named `fileName` and returns its URI. */
		async printPdf({ html, fileName }) {
			const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
			const outputFile = prepareOutputFile(fileName);
			await new File(uri).move(outputFile, { overwrite: true });
			return outputFile.uri;
		},

		/** Writes `content` as UTF-8, replaces any file named `fileName` and returns its URI. */
		async writeTextFile({ content, fileName }) {
			const outputFile = prepareOutputFile(fileName);
			outputFile.create({ overwrite: true });
			outputFile.write(content);
			return outputFile.uri;
		},

		/** Opens the share sheet. It also resolves when the patient cancels. */
		shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

		async deleteAllFiles() {
			for (const directory of [outputDirectory, printDirectory]) {
				if (directory.exists) directory.delete();
			}
		},
	};
}
