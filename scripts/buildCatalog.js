// Builds the offline medicine catalog from a CMED price list that is saved as UTF-8 CSV.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildCatalogEntries, parsePresentations } from './catalog/products';

const USAGE =
	'Usage: npm run build:catalog -- <list.csv> --date <yyyy-MM-dd> [--delimiter ";"] [--output <file>]';
const SOURCE = {
	title: 'Lista de preços de medicamentos, CMED/ANVISA',
	url: 'https://www.gov.br/anvisa/pt-br/assuntos/medicamentos/cmed/precos',
};

function buildCatalog() {
	const { values: options, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			date: { type: 'string', default: '' },
			delimiter: { type: 'string', default: ',' },
			output: { type: 'string', default: 'assets/catalog.json' },
		},
	});
	if (positionals.length !== 1 || !/^\d{4}-\d\d-\d\d$/.test(options.date)) throw new Error(USAGE);

	const csv = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(positionals[0]));
	const entries = buildCatalogEntries(parsePresentations(csv, options.delimiter));
	if (entries.length === 0) throw new Error(`"${positionals[0]}" lists no pharmacy products.`);

	// One entry per line keeps the diff of an update readable.
	const source = JSON.stringify({ ...SOURCE, date: options.date });
	const lines = entries.map((entry) => JSON.stringify(entry)).join(',\n');
	writeFileSync(options.output, `{"source":${source},\n"entries":[\n${lines}\n]}\n`);
	console.log(`Wrote ${entries.flat().length - entries.length} products to ${options.output}.`);
}

try {
	buildCatalog();
} catch (error) {
	console.error(error.message);
	process.exitCode = 1;
}
