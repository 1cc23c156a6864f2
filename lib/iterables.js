// Hermes has no iterator helpers and no `Map.groupBy`.

/** Returns the first `count` items of `iterable`, which may be infinite. */
export function takeFirst(iterable, count) {
	return takeWhile(iterable, (item, index) => index < count);
}

/** Returns the items of `iterable` before the first one that fails `predicate(item, index)`. */
export function takeWhile(iterable, predicate) {
	const items = [];
	for (const item of iterable) {
		if (!predicate(item, items.length)) break;
		items.push(item);
	}
	return items;
}

/** Returns a map from `getKey(item)` to the items with that key, both in their original order. */
export function groupBy(items, getKey) {
	const groups = new Map();
	for (const item of items) {
		const key = getKey(item);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(item);
	}
	return groups;
}
