const ENTITY_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** HTML that is safe to insert without escaping. */
class Markup {
	constructor(source) {
		this.source = source;
	}
}

function escapeText(text) {
	// Most cells have nothing to escape, and `test` is faster than `replace`.
	if (!/[&<>"']/.test(text)) return text;
	return text.replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character]);
}

function serializeValue(value) {
	if (value instanceof Markup) return value.source;
	if (Array.isArray(value)) return value.map(serializeValue).join('');
	if (value === null || value === undefined || value === false) return '';
	return escapeText(String(value));
}

/**
 * A template tag that escapes every value except its own results, so a patient's text cannot
 * become HTML. Arrays are concatenated. `null`, `undefined` and `false` produce nothing.
 */
export function markup(strings, ...values) {
	return new Markup(
		values.reduce(
			(source, value, index) => source + serializeValue(value) + strings[index + 1],
			strings[0],
		),
	);
}
