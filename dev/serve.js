// `npm run dev [-- --lan]` runs this file. The emulators stop when it exits.
import { spawn } from 'node:child_process';

import { DEMO_PATIENT, DEMO_PHARMACY } from '@/dev/logins';
import { startPharmacyServer } from '@/dev/pharmacy/server';
import { seedDemoAccounts } from '@/dev/seed/accounts';
import { PHARMACY_URL, PREVIEW_URL } from '@/dev/urls';

async function serveApp(hostOption) {
	console.log('Seeding the demo accounts…');
	await seedDemoAccounts();
	await startPharmacyServer({ port: Number(new URL(PHARMACY_URL).port) });

	// Tailwind finds its classes only when Expo runs from the repository root.
	const expo = spawn(
		'npx',
		['expo', 'start', 'dev', '--dev-client', hostOption, '--port', new URL(PREVIEW_URL).port],
		{ stdio: 'inherit' },
	);
	expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));

	console.log(`
Dozelo is running. Ctrl-C stops everything.

  App (browser preview)  ${PREVIEW_URL}  ${DEMO_PATIENT.email} / ${DEMO_PATIENT.password}
  Stand-in pharmacy      ${PHARMACY_URL}  ${DEMO_PHARMACY.email} / ${DEMO_PHARMACY.password}
`);
}

serveApp(process.argv.includes('--lan') ? '--lan' : '--localhost');
