const FORMAT_VERSION = 1;

// Every field named `...At` is an instant. A `recordedAt` of 0 means that no action was recorded.
function serializeField(name, value) {
	if (!name.endsWith('At') || typeof value !== 'number') return value;
	return value === 0 ? null : new Date(value).toISOString();
}

/** Returns the JSON export of `data` at `now`, with instants as ISO 8601 strings in UTC. */
export function buildExportJson(data, now) {
	const document = { formatVersion: FORMAT_VERSION, exportedAt: now.getTime(), ...data };
	return JSON.stringify(document, serializeField, '\t');
}
