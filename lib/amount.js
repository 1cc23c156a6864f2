import { normalizeText } from '@/lib/text';

const FRACTION_BY_SYMBOL = { '½': '1/2', '¼': '1/4', '¾': '3/4', meio: '1/2', meia: '1/2' };

/** Whether `text` is a number such as `1.500`, whose point may separate thousands or decimals. */
export function isAmbiguousAmount(text) {
	return /^[1-9]\d{0,2}\.\d{3}$/.test(text.trim());
}

/**
 * Parses an amount as people type it: `2`, `0,5`, `0.5`, `,5`, `1/2`, `1 1/2`, `½` or `1 e meio`.
 *
 * @returns {number | null} The amount to three decimals, or `null` if it is invalid or ambiguous.
 */
export function parseAmount(text) {
	if (isAmbiguousAmount(text)) return null;
	const normalized = normalizeText(text)
		.replace(/½|¼|¾|meio|meia/, (symbol) => ` ${FRACTION_BY_SYMBOL[symbol]}`)
		.trim();
	const amount = parseDecimal(normalized) ?? parseFraction(normalized);
	return amount === null ? null : Number(amount.toFixed(3));
}

function parseDecimal(text) {
	return /^(\d+|\d*[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : null;
}

function parseFraction(text) {
	const match = text.match(/^(?:(\d+) +(?:e +)?)?(\d+) ?\/ ?(\d+)$/);
	if (!match) return null;
	const [whole, numerator, denominator] = match.slice(1).map((digits) => Number(digits ?? 0));
	// `11/2` is more likely 1 1/2 without its space than 5.5.
	return numerator < denominator ? whole + numerator / denominator : null;
}
