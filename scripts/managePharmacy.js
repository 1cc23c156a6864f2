import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';

import {
	addPharmacyAccount,
	createPharmacyAccount,
	disablePharmacyAccount,
} from './pharmacyAccounts';

const USAGE = `Usage: GCLOUD_PROJECT=<project id> npm run pharmacy -- <command>
  create       --email <email> --name <name> --address <address line> --phone <phone>
  add-account  --email <email> --pharmacy-id <id>
  disable      --email <email>`;

const generatePassword = () => randomBytes(24).toString('base64url');

/** Every option of a command is required. `run` returns what is printed as JSON. */
const COMMANDS = {
	create: {
		optionNames: ['email', 'name', 'address', 'phone'],
		async run({ email, name, address, phone }) {
			const credentials = { email, password: generatePassword() };
			const profile = { name, addressLine: address, phone };
			return { ...(await createPharmacyAccount({ ...credentials, profile })), ...credentials };
		},
	},
	'add-account': {
		optionNames: ['email', 'pharmacy-id'],
		async run({ email, 'pharmacy-id': pharmacyId }) {
			const account = { pharmacyId, email, password: generatePassword() };
			await addPharmacyAccount(account);
			return account;
		},
	},
	disable: {
		optionNames: ['email'],
		async run({ email }) {
			await disablePharmacyAccount(email);
			return { email, isDisabled: true };
		},
	},
};

async function runCommand([commandName, ...args]) {
	if (!Object.hasOwn(COMMANDS, commandName)) throw new Error(USAGE);
	const command = COMMANDS[commandName];
	const options = Object.fromEntries(command.optionNames.map((name) => [name, { type: 'string' }]));
	const { values } = parseArgs({ args, options });
	const missingName = command.optionNames.find((name) => !values[name]);
	if (missingName) throw new Error(`--${missingName} is required.\n${USAGE}`);
	if (!process.env.GCLOUD_PROJECT) throw new Error(`GCLOUD_PROJECT is not set.\n${USAGE}`);

	console.log(JSON.stringify(await command.run(values), null, 2));
}

runCommand(process.argv.slice(2)).catch((error) => {
	console.error(error.message);
	process.exitCode = 1;
});
