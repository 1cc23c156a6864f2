import {
	buildTimeAxis,
	buildValueAxis,
	DAY_LABEL_PATTERN,
	estimateTextWidth,
} from '@/lib/chart/axes';
import { buildLinePath, selectLineMode } from '@/lib/chart/line';

const LABEL_GAP = 5;
const TICK_LENGTH = 4;
/** The distance from the middle of a digit to its baseline, as a multiple of the font size. */
const BASELINE_OFFSET = 0.35;

/** Returns the rectangle that remains for the data once the labels have their margins. */
function getPlotArea(width, height, fontSize) {
	return {
		left: Math.ceil(estimateTextWidth('000', fontSize)) + LABEL_GAP,
		right: width - Math.ceil(estimateTextWidth(DAY_LABEL_PATTERN, fontSize) / 2),
		top: Math.ceil(fontSize / 2),
		bottom: height - Math.ceil(1.8 * fontSize),
	};
}

function buildLabels(valueAxis, timeAxis, plot, fontSize) {
	return [
		...valueAxis.ticks.map(({ text, y }) => ({
			text,
			x: plot.left - LABEL_GAP,
			y: y + BASELINE_OFFSET * fontSize,
			anchor: 'end',
		})),
		...timeAxis.ticks.map(({ text, x }) => ({
			text,
			x,
			y: plot.bottom + 1.5 * fontSize,
			anchor: 'middle',
		})),
	];
}

/** Markers shrink with the width of a day, and recede behind a line of means. */
function getMarkerStyle(lineMode, dayWidth, fontSize) {
	if (lineMode !== 'readings') return { width: 0.27 * fontSize, opacity: 0.6 };
	return { width: Math.min(0.5 * fontSize, Math.max(0.33 * fontSize, dayWidth)), opacity: 1 };
}

/**
 * Lays out one result of `buildChartSeries`, for the screen and the report alike. A renderer draws
 * `bands` as rectangles, `strokes` as paths with round caps and `labels` as text, so the number of
 * SVG nodes does not depend on the number of measurements.
 *
 * @param {{startDate: string, endDate: string}} options.period - Contains every measurement.
 */
export function buildChartGeometry(series, { period, width, height, fontSize, now }) {
	const { measurements, field, classBounds, valueRange } = series;
	const plot = getPlotArea(width, height, fontSize);
	const valueAxis = buildValueAxis(valueRange, classBounds, plot, fontSize);
	const timeAxis = buildTimeAxis(period, plot, fontSize, now);
	const points = measurements.map((measurement) => ({
		id: measurement.id,
		measuredAt: measurement.measuredAt,
		x: timeAxis.getX(measurement.measuredAt),
		y: valueAxis.getY(measurement[field]),
	}));

	const lineMode = selectLineMode(points.length, timeAxis.dayWidth);
	const tickPath = timeAxis.ticks.map(({ x }) => `M${x} ${plot.bottom}v${TICK_LENGTH}`).join('');
	// A very short segment with round caps renders as a dot.
	const markerPath = points.map(({ x, y }) => `M${x} ${y}h0.1`).join('');

	return {
		points,
		lineMode,
		bands: valueAxis.bands.map((band) => ({
			...band,
			x: plot.left,
			width: plot.right - plot.left,
		})),
		labels: buildLabels(valueAxis, timeAxis, plot, fontSize),
		strokes: [
			{ key: 'ticks', path: tickPath, width: 1, opacity: 0.5 },
			{
				key: 'markers',
				path: markerPath,
				...getMarkerStyle(lineMode, timeAxis.dayWidth, fontSize),
			},
			{
				key: 'line',
				path: buildLinePath(points, lineMode, now),
				width: 0.13 * fontSize,
				opacity: 1,
			},
		],
	};
}

/** Returns the item of the non-empty `points` that is closest to the position `x`, `y`. */
export function findNearestPoint(points, x, y) {
	const getDistance = (point) => Math.hypot(point.x - x, point.y - y);
	return points.reduce((nearest, point) =>
		getDistance(point) < getDistance(nearest) ? point : nearest,
	);
}
