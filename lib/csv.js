// CSV for a spreadsheet with Brazilian settings, where the comma is the decimal separator.
import { normalizeText } from '@/lib/text';

/** Without it, Excel reads the file as Windows-1252 and corrupts accented letters. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Starts a formula or an error value. Includes the full-width forms of `=`, `+`, `-` and `@`. */
const FORMULA_PATTERN = /^[=+\-@#\uFF1D\uFF0B\uFF0D\uFF20]/;
const BOOLEAN_PATTERN = /^(verdadeiro|falso|true|false)$/;
const MONTH_PATTERN = /^(jan|fev|mar|abr|mai|jun|jul|ago|set|out|nov|dez)/;
/** The other words of a date, time, number or price: `seg 7/1`, `8 pm`, `1e5`, `R$ 25`. */
const VALUE_WORD_PATTERN =
	/^(dom(ingo)?|seg(unda)?|ter(ca)?|qua(rta)?|qui(nta)?|sex(ta)?|sab(ado)?|feira|de|[ap]m?|[ertz])$/;

const isValueWord = (word) => MONTH_PATTERN.test(word) || VALUE_WORD_PATTERN.test(word);

function isConvertedBySpreadsheet(text) {
	const normalizedText = normalizeText(text);
	if (FORMULA_PATTERN.test(normalizedText) || BOOLEAN_PATTERN.test(normalizedText)) return true;
	const words = normalizedText.match(/[a-z]+/g) ?? [];
	return /\d/.test(normalizedText) && words.every(isValueWord);
}

/**
 * Returns the cell for `text` that the patient typed, or `null` for `null`. A leading apostrophe
 * is added where a spreadsheet would run the text (`=A1`) or convert it (`13/8` into a date).
 */
export function toTextCell(text) {
	return text !== null && isConvertedBySpreadsheet(text) ? `'${text}` : text;
}

// Commas and tabs are quoted too, because an import dialog may also split on them.
function quoteCell(cell) {
	if (cell === null) return '';
	return /[";,\t\r\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

/** Returns the CSV file for `rows`. Each cell is a string, an integer or `null`. */
export function buildCsv(rows) {
	return BYTE_ORDER_MARK + rows.map((row) => `${row.map(quoteCell).join(';')}\r\n`).join('');
}
