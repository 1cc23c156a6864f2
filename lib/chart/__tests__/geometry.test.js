import fc from 'fast-check';

import { RANGE } from '@/constants/limits';
import { GLUCOSE_CONTEXTS } from '@/constants/records';
import { HOUR_MS } from '@/constants/time';
import { estimateTextWidth } from '@/lib/chart/axes';
import { buildChartGeometry, findNearestPoint } from '@/lib/chart/geometry';
import { buildChartSeries } from '@/lib/chart/series';
import { getPeriodOfDays } from '@/lib/period';
import { createFakeClock } from '@/test/fakes/clock';
import { buildGlucose, buildPressure } from '@/test/helpers/measurements';

const now = createFakeClock('2027-01-07 23:00').getNow();

/** Returns the geometry of each series of `measurements`, by series key. */
function buildGeometries(measurements, { dayCount = 90, ...size } = {}) {
	const options = {
		width: 296,
		height: 160,
		fontSize: 13,
		...size,
		period: getPeriodOfDays(dayCount, now),
		now,
	};
	const seriesList = buildChartSeries(measurements[0].kind, measurements);
	return Object.fromEntries(
		seriesList.map((series) => [series.key, buildChartGeometry(series, options)]),
	);
}

function buildRegularPressures(count, intervalMs) {
	return Array.from({ length: count }, (_, index) => ({
		id: index,
		kind: 'bp',
		systolic: 110 + (index % 50),
		diastolic: 80,
		measuredAt: now.getTime() - (count - 1 - index) * intervalMs,
	}));
}

const getLineCommands = ({ strokes }) =>
	strokes.find(({ key }) => key === 'line').path.replace(/[^ML]/g, '');

const listPointClasses = ({ points, bands }) =>
	points.map(({ y }) => bands.find((band) => y > band.y && y < band.y + band.height).class);

function getLabelBox({ text, x, y, anchor }, fontSize) {
	const width = estimateTextWidth(text, fontSize);
	const left = anchor === 'end' ? x - width : x - width / 2;
	return { left, right: left + width, top: y - 0.8 * fontSize, bottom: y + 0.2 * fontSize };
}

const hasOverlap = (a, b) =>
	a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

test('horizontal distance is proportional to elapsed time', () => {
	const readings = ['01', '02', '07'].map((day) => buildPressure(120, 80, `2027-01-${day} 08:00`));
	const [first, second, third] = buildGeometries(readings, { dayCount: 7 }).systolic.points;
	expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(5, 1);
});

test('systolic and diastolic values each lie in the band of their own class', () => {
	const { systolic, diastolic } = buildGeometries([
		buildPressure(150, 85),
		buildPressure(85, 50),
		buildPressure(260, 105),
	]);
	expect(listPointClasses(systolic)).toEqual(['stage1', 'bpLow', 'crisis']);
	expect(listPointClasses(diastolic)).toEqual(['preHypertension', 'normal', 'stage2']);
});

test('one glucose value lies in a different band when fasting', () => {
	const { fasting, nonFasting } = buildGeometries(
		GLUCOSE_CONTEXTS.map((context) => buildGlucose(130, context)),
	);
	expect(listPointClasses(fasting)).toEqual(['high']);
	expect(listPointClasses(nonFasting)).toEqual(['normal', 'normal']);
});

test('a series without readings has no chart', () => {
	expect(Object.keys(buildGeometries([buildGlucose(90, 'fasting')]))).toEqual(['fasting']);
});

test('a single reading is shown among the neighboring classes', () => {
	const { bands } = buildGeometries([buildPressure(112, 70)]).systolic;
	expect(bands.map((band) => band.class)).toEqual(['normal', 'preHypertension', 'stage1']);
});

test('the line breaks across a two-month gap', () => {
	const dates = ['2026-10-20', '2026-10-27', '2026-12-28', '2027-01-04'];
	const { systolic } = buildGeometries(
		dates.map((date) => buildPressure(120, 80, `${date} 08:00`)),
	);
	expect(getLineCommands(systolic)).toBe('MLML');
});

test('1,000 readings keep every point, under a line of daily means', () => {
	const { systolic } = buildGeometries(buildRegularPressures(1000, 2 * HOUR_MS));
	expect(systolic.points).toHaveLength(1000);
	expect(getLineCommands(systolic)).toHaveLength(84);
});

test('a year of readings has a line of weekly means', () => {
	const { systolic } = buildGeometries(buildRegularPressures(365, 24 * HOUR_MS), { dayCount: 365 });
	expect(getLineCommands(systolic)).toHaveLength(53);
});

test('labels stay inside the chart and never overlap', () => {
	const optionsArbitrary = fc.record({
		dayCount: fc.integer({ min: 1, max: 366 }),
		width: fc.integer({ min: 240, max: 800 }),
		height: fc.integer({ min: 110, max: 240 }),
		fontSize: fc.integer({ min: 9, max: 19 }),
	});
	const valuesArbitrary = fc.array(fc.integer(RANGE.glucoseMgDl), { minLength: 1, maxLength: 3 });

	fc.assert(
		fc.property(optionsArbitrary, valuesArbitrary, (options, values) => {
			const readings = values.map((value) => buildGlucose(value, 'fasting'));
			const { labels } = buildGeometries(readings, options).fasting;
			const boxes = labels.map((label) => getLabelBox(label, options.fontSize));
			const isOutside = (box) =>
				box.left < 0 || box.top < 0 || box.right > options.width || box.bottom > options.height;

			expect(boxes.filter(isOutside)).toEqual([]);
			expect(boxes.filter((a) => boxes.some((b) => a !== b && hasOverlap(a, b)))).toEqual([]);
		}),
		{ seed: 4, numRuns: 200 },
	);
});

test('findNearestPoint tells apart two readings of one day by height', () => {
	const points = [
		{ id: 'high', x: 100, y: 20 },
		{ id: 'low', x: 102, y: 90 },
	];
	expect(findNearestPoint(points, 98, 80).id).toBe('low');
});
