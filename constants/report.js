/** A4, in points. */
export const REPORT_PAGE = { width: 595, height: 842, margin: 34 };

/** `medications` is the list with adherence. `doses` is the table of every dose. */
export const REPORT_SECTIONS = ['medications', 'bp', 'glucose', 'doses'];

export const MAX_REPORT_MONTH_COUNT = 12;
