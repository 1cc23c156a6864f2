// Preload (`node -r ./scripts/register.js`) that lets Node scripts import the app's modules: it
// adds ES module syntax, the `@/` alias and `.sql` imports, which Metro and Babel give the app.
const fs = require('node:fs');
const path = require('node:path');

process.env.TSX_TSCONFIG_PATH = path.join(__dirname, '../jsconfig.json');
// Stops Google's auth library from probing for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

require('tsx/cjs');

require.extensions['.sql'] = (module, filePath) => {
	module.exports = fs.readFileSync(filePath, 'utf8');
};
