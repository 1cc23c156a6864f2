import { PALETTES } from '@/constants/palettes';
import { buildChartGeometry } from '@/lib/chart/geometry';
import { buildChartSeries, getBandFill, listChartClasses } from '@/lib/chart/series';
import { markup } from '@/lib/report/markup';
import { describeStatistics } from '@/lib/statisticsDescription';
import { t } from '@/locales';

/** In CSS pixels. The charts of one kind share the row. */
const CHART_ROW = { width: 700, height: 125, fontSize: 9 };

const palette = PALETTES.light;

function renderBand(band) {
	const { color, opacity } = getBandFill(band.class, palette);
	return markup`<rect x="${band.x}" y="${band.y}" width="${band.width}" height="${band.height}" fill="${color}" fill-opacity="${opacity}"/>`;
}

function renderStroke({ path, width, opacity }) {
	return markup`<path d="${path}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

function renderLabel({ text, x, y, anchor }) {
	return markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

function renderChart(series, options) {
	const { bands, strokes, labels, lineMode } = buildChartGeometry(series, options);
	return markup`<figure>
		<figcaption>${t(`measurements.series.${series.key}`)}</figcaption>
		<svg viewBox="0 0 ${options.width} ${options.height}">
			${bands.map(renderBand)}
			<g fill="none" stroke="${palette.foreground}" stroke-linecap="round" stroke-linejoin="round">${strokes.map(renderStroke)}</g>
			<g fill="${palette.muted}" font-size="${options.fontSize}">${labels.map(renderLabel)}</g>
		</svg>
		${lineMode !== 'readings' && markup`<div class="note">${t(`measurements.trend.lineModes.${lineMode}`)}</div>`}
	</figure>`;
}

function renderLegendItem(displayClass) {
	const { color, opacity } = getBandFill(displayClass, palette);
	return markup`<span><i style="background: ${color}; opacity: ${opacity}"></i>${t(`measurements.classes.${displayClass}`)}</span> `;
}

function renderStatistic({ label, value }) {
	return markup`<div><span class="note">${label}</span><b>${value}</b></div>`;
}

/** Renders the statistics and charts of `measurements`, which are all of `kind`. */
export function renderMeasurementSummary(kind, measurements, period, now) {
	const title = t(`report.sections.${kind}`);
	if (measurements.length === 0) {
		return markup`<h2>${title}</h2><p>${t('report.document.noMeasurements')}</p>`;
	}

	const { mean, details } = describeStatistics(kind, measurements, now);
	const statistics = [{ label: t('measurements.statistics.mean'), value: mean }, ...details];
	const seriesList = buildChartSeries(kind, measurements);
	const chartOptions = { ...CHART_ROW, width: CHART_ROW.width / seriesList.length, period, now };
	const subtitle = t(`report.document.subtitles.${kind}`, {
		countText: t('measurements.count', { count: measurements.length }),
	});

	return markup`<section class="block">
		<h2>${title} <small>${subtitle}</small></h2>
		<div class="statistics">${statistics.map(renderStatistic)}</div>
		<div class="charts">${seriesList.map((series) => renderChart(series, chartOptions))}</div>
		<p class="legend note">${listChartClasses(kind).map(renderLegendItem)}</p>
	</section>`;
}
