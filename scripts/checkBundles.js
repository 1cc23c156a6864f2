// Exports the production bundles, prints their sizes, and fails if one holds development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

function exportBundles() {
	const placeholderVariables = parseEnv(fs.readFileSync('.env.example', 'utf8'));
	// As in a store build, the source map takes Hermes's debug information out of the bundle.
	execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
		env: { ...process.env, ...placeholderVariables, APP_VARIANT: 'production' },
		stdio: 'inherit',
	});
}

function readBundle(platform) {
	const metadata = JSON.parse(
		fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
	);
	const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
	const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
	return { platform, sources, byteCount: fs.statSync(bundlePath).size };
}

function assertProductionSources({ platform, sources }) {
	// Guards the check below against a change in the format of source paths.
	if (!sources.includes('/index.js')) {
		throw new Error(`The ${platform} source map does not list the entry point "/index.js".`);
	}
	const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
	if (developmentSources.length > 0) {
		throw new Error(
			`The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
		);
	}
}

exportBundles();
const bundles = PLATFORMS.map(readBundle);
console.table(
	bundles.map(({ platform, sources, byteCount }) => ({
		platform,
		moduleCount: sources.length,
		megabytes: Number((byteCount / 1e6).toFixed(2)),
	})),
);
bundles.forEach(assertProductionSources);
