import { PALETTES } from '@/constants/palettes';
import { REPORT_PAGE } from '@/constants/report';
import { markup } from '@/lib/report/markup';

const { foreground, muted, separator, background, tint, danger, dangerSoft } = PALETTES.light;

// Spacing uses margins, because the WebView of an old Android phone has no flexbox `gap`.
export const REPORT_STYLES = markup`
@page {
	size: A4;
	margin: ${REPORT_PAGE.margin}pt;
	@bottom-right { content: counter(page) " / " counter(pages); font: 9px sans-serif; color: ${muted}; }
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
	font: 11px/14px -apple-system, Roboto, Helvetica, Arial, sans-serif;
	color: ${foreground};
	overflow-wrap: break-word;
	-webkit-text-size-adjust: 100%;
}
header { display: flex; align-items: flex-end; padding-bottom: 6px; margin-bottom: 6px; border-bottom: 2px solid ${tint}; }
h1 { font-size: 20px; line-height: 24px; }
h2 { margin: 12px 0 4px; font-size: 13px; line-height: 16px; color: ${tint}; page-break-after: avoid; }
h2 small { font-size: 11px; font-weight: normal; color: ${foreground}; }
.patient { flex: 1; min-width: 0; }
.period { margin-left: 16px; text-align: right; }
.title { font-weight: bold; color: ${tint}; }
.note { font-size: 9.5px; line-height: 12px; font-weight: normal; color: ${muted}; }
p.note { margin-top: 3px; }
.empty { margin: 32px 0; font-size: 15px; text-align: center; }

.statistics { display: flex; justify-content: space-between; padding: 4px 8px; margin-bottom: 4px; background: ${background}; }
.statistics b { display: block; font-size: 13px; line-height: 16px; }
.charts { display: flex; }
figure { flex: 1; min-width: 0; }
figcaption { font-weight: bold; }
figure svg { display: block; width: 100%; height: auto; }
.legend span { margin-right: 9px; white-space: nowrap; }
.legend i { display: inline-block; width: 9px; height: 9px; margin-right: 3px; }

table { width: 100%; margin-bottom: 6px; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 1px 4px; border-bottom: 1px solid ${separator}; text-align: left; vertical-align: top; }
th { background: ${background}; font-size: 10px; }
tr, .block { page-break-inside: avoid; }
.medications th:nth-child(n + 3), .medications td:nth-child(n + 3) { text-align: right; }
.alert td { background: ${dangerSoft}; font-weight: bold; }
.alerts b { color: ${danger}; }
.alerts span { white-space: nowrap; }
.details { page-break-before: always; }
.details td { white-space: pre-wrap; }
`;
