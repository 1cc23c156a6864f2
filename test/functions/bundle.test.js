import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { dependencies } from '@/functions/package.json';

let deployDirectory;

/** Copies what a deploy uploads, and links only the packages that its package.json declares. */
beforeAll(() => {
	deployDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dozelo-functions-'));
	for (const name of ['package.json', 'dist']) {
		fs.cpSync(path.join('functions', name), path.join(deployDirectory, name), { recursive: true });
	}
	fs.mkdirSync(path.join(deployDirectory, 'node_modules'));
	for (const name of Object.keys(dependencies)) {
		fs.symlinkSync(
			path.resolve('node_modules', name),
			path.join(deployDirectory, 'node_modules', name),
		);
	}
});

afterAll(() => fs.rmSync(deployDirectory, { recursive: true }));

test('the built directory loads outside the repository', () => {
	const output = execFileSync(
		process.execPath,
		['--print', "JSON.stringify(Object.keys(require('.')))"],
		{ cwd: deployDirectory },
	);

	expect(JSON.parse(output).sort()).toEqual([
		'acceptConsent',
		'eraseDueAccounts',
		'generateConnectionCode',
		'pharmacyApi',
		'requestDataDeletion',
		'unlinkPharmacy',
		'withdrawConsent',
	]);
});
