import { constructFrom } from 'date-fns/constructFrom';
import { startOfWeek } from 'date-fns/startOfWeek';

import { DAY_MS } from '@/constants/time';
import { toDateString } from '@/lib/dates';
import { groupBy } from '@/lib/iterables';

/** A line across a longer interval would suggest values that were never measured. */
const MAX_CONNECTED_INTERVAL_MS = 15 * DAY_MS;
/** Below this horizontal distance between vertices, a line turns into a filled area. */
const MIN_VERTEX_SPACING = 2.5;
/** Up to this many points stay readable at any spacing. */
const MAX_SPARSE_POINT_COUNT = 45;

/** @returns {'readings' | 'dailyMean' | 'weeklyMean'} What the vertices of the line represent. */
export function selectLineMode(pointCount, dayWidth) {
	if (pointCount <= MAX_SPARSE_POINT_COUNT) return 'readings';
	return dayWidth >= MIN_VERTEX_SPACING ? 'dailyMean' : 'weeklyMean';
}

function calculateCentroid(points) {
	const calculateMean = (key) => points.reduce((sum, point) => sum + point[key], 0) / points.length;
	return { x: calculateMean('x'), y: calculateMean('y'), measuredAt: calculateMean('measuredAt') };
}

function listVertices(points, lineMode, now) {
	if (lineMode === 'readings') return points;
	const groups = groupBy(points, ({ measuredAt }) => {
		const date = constructFrom(now, measuredAt);
		return toDateString(lineMode === 'dailyMean' ? date : startOfWeek(date));
	});
	return [...groups.values()].map(calculateCentroid);
}

/** Returns the SVG path through `points`, which are in time order, with a break at each long gap. */
export function buildLinePath(points, lineMode, now) {
	return listVertices(points, lineMode, now)
		.map(({ x, y, measuredAt }, index, vertices) => {
			const isConnected =
				index > 0 && measuredAt - vertices[index - 1].measuredAt <= MAX_CONNECTED_INTERVAL_MS;
			return `${isConnected ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
		})
		.join('');
}
