/** Downloads each shared file. A report arrives as its HTML, which the browser can print. */
export function createBrowserDocuments() {
	const fileNameByUri = new Map();

	async function writeTextFile({ content, fileName }) {
		const uri = URL.createObjectURL(new Blob([content]));
		fileNameByUri.set(uri, fileName);
		return uri;
	}

	return {
		writeTextFile,
		printPdf: ({ html, fileName }) =>
			writeTextFile({ content: html, fileName: `${fileName}.html` }),
		async shareFile({ uri }) {
			const link = document.createElement('a');
			link.href = uri;
			link.download = fileNameByUri.get(uri);
			link.click();
		},
		async deleteAllFiles() {
			for (const uri of fileNameByUri.keys()) URL.revokeObjectURL(uri);
			fileNameByUri.clear();
		},
	};
}
