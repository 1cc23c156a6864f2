const isObject = (value) => typeof value === 'object' && value !== null;

/** Compares two JSON values by content. The order of object keys does not matter. */
export function isDeepEqual(first, second) {
	if (!isObject(first) || !isObject(second)) return first === second;
	const keys = Object.keys(first);
	return (
		keys.length === Object.keys(second).length &&
		keys.every((key) => isDeepEqual(first[key], second[key]))
	);
}
