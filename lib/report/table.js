import { markup } from '@/lib/report/markup';
import { t } from '@/locales';

/** Two blocks fill a page. */
const BLOCK_ROW_COUNT = 25;

export function renderRow(cells, { isAlert = false } = {}) {
	return markup`<tr${isAlert && markup` class="alert"`}>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
}

/** @param {Record<string, number>} widthByColumn - Each column's locale key and width in percent. */
export function renderTableHead(widthByColumn) {
	const cells = Object.entries(widthByColumn).map(
		([column, width]) =>
			markup`<th style="width: ${width}%">${t(`report.document.columns.${column}`)}</th>`,
	);
	return markup`<thead><tr>${cells}</tr></thead>`;
}

/**
 * Renders `rows` under `title`, or nothing without rows. iOS does not reliably repeat a `thead`
 * after a page break, so the table is split into blocks that each have their own.
 */
export function renderPagedTable(title, widthByColumn, rows) {
	const head = renderTableHead(widthByColumn);
	const blocks = [];
	for (let index = 0; index < rows.length; index += BLOCK_ROW_COUNT) {
		blocks.push(markup`<div class="block">
			${index === 0 && markup`<h2>${title}</h2>`}
			<table>${head}<tbody>${rows.slice(index, index + BLOCK_ROW_COUNT)}</tbody></table>
		</div>`);
	}
	return blocks;
}
