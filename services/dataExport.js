import { getAccount } from '@/db/account';
import { listExportPage } from '@/db/dataExport';
import { assertRestoreComplete } from '@/db/syncState';
import { toDateString } from '@/lib/dates';
import { buildExportCsv, EXPORT_RESOURCES } from '@/lib/exportCsv';
import { buildExportJson } from '@/lib/exportJson';
import { t } from '@/locales';

/** The database is released between pages, so that a long export does not delay a dose action. */
export const EXPORT_PAGE_SIZE = 1000;

const MIME_TYPE_BY_EXTENSION = { csv: 'text/csv', json: 'application/json' };

export function createDataExportService({ api, database, clock, documents, network }) {
	async function listAllRecords(resource) {
		await database.read(assertRestoreComplete);
		const records = [];
		let page;
		do {
			const range = { afterId: records.at(-1)?.id ?? '', pageSize: EXPORT_PAGE_SIZE };
			page = await database.read((db) => listExportPage(db, resource, range));
			records.push(...page);
		} while (page.length === EXPORT_PAGE_SIZE);
		return records;
	}

	/** Returns the documents that only the server holds, or `null` without a network or a session. */
	async function fetchSharingHistory(userId) {
		if (!network.isOnline()) return null;
		try {
			const [consents, pharmacyLinks, accessLog] = await Promise.all([
				api.pharmacy.listConsents(userId),
				api.pharmacy.listLinks(userId),
				api.pharmacy.listAccessLog(userId),
			]);
			return { consents, pharmacyLinks, accessLog };
		} catch (error) {
			if (error.code === 'offline' || error.code === 'unauthenticated') return null;
			throw error;
		}
	}

	async function shareExport(nameKey, extension, content) {
		const name = t(`dataExport.fileNames.${nameKey}`);
		const fileName = `dozelo-${name}-${toDateString(clock.getNow())}.${extension}`;
		const uri = await documents.writeTextFile({ content, fileName });
		await documents.shareFile({ uri, mimeType: MIME_TYPE_BY_EXTENSION[extension] });
	}

	return {
		/** Opens the share sheet with the spreadsheet of `resource`, one of `EXPORT_RESOURCES`. */
		async exportCsv(resource) {
			const records = await listAllRecords(resource);
			await shareExport(resource, 'csv', buildExportCsv(resource, records, clock.getNow()));
		},

		/**
		 * Opens the share sheet with every stored record, tombstones included. When the server cannot
		 * be reached, the file still holds the phone's records, and `hasSharingHistory` is `false`.
		 *
		 * @returns {Promise<{hasSharingHistory: boolean}>}
		 */
		async exportJson() {
			const { userId, email } = await database.read(getAccount);
			const [user] = await listAllRecords('users');
			const data = {
				profile: { ...user, email },
				sharingHistory: await fetchSharingHistory(userId),
			};
			for (const resource of EXPORT_RESOURCES) data[resource] = await listAllRecords(resource);
			await shareExport('all', 'json', buildExportJson(data, clock.getNow()));
			return { hasSharingHistory: data.sharingHistory !== null };
		},
	};
}
