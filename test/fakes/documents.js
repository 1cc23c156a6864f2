/** Creates a `Documents` in memory. The content of a printed PDF is its HTML. */
export function createFakeDocuments() {
	const fileByUri = new Map();
	const sharedFiles = [];

	async function writeTextFile({ content, fileName }) {
		const uri = `memory://${fileName}`;
		fileByUri.set(uri, { fileName, content });
		return uri;
	}

	return {
		writeTextFile,
		printPdf: ({ html, fileName }) => writeTextFile({ content: html, fileName }),
		async shareFile({ uri, mimeType }) {
			if (!fileByUri.has(uri)) throw new Error(`No file has uri "${uri}".`);
			sharedFiles.push({ ...fileByUri.get(uri), mimeType });
		},
		deleteAllFiles: async () => fileByUri.clear(),

		sharedFiles,
		listFiles: () => [...fileByUri.values()],
	};
}
