import { createCodedError } from '@/lib/errors';
import { createFakeClock } from '@/test/fakes/clock';
import {
	createFirstPhone,
	createSecondPhone,
	findRow,
	restartPhone,
	START_TIME,
} from '@/test/helpers/phones';

import { WRITES } from './writes';

const createTimeoutError = () => createCodedError('offline', 'Injected timeout');

/** What can happen to one request of a sync run. Each returns the response that the phone sees. */
export const FAULTS = {
	none: ({ sendRequest }) => sendRequest(),

	loseRequest: () => Promise.reject(createTimeoutError()),

	async loseResponse({ sendRequest }) {
		await Promise.allSettled([sendRequest()]);
		throw createTimeoutError();
	},

	async delayRequest({ sendRequest, simulation, step }) {
		simulation.delayedRequests[step.phoneIndex].push(sendRequest);
		throw createTimeoutError();
	},

	async terminateProcess({ sendRequest, simulation, step }) {
		await Promise.allSettled([sendRequest()]);
		await simulation.restart(step);
	},

	async writeDuringRequest({ sendRequest, simulation, step }) {
		await simulation.write(step);
		return sendRequest();
	},

	async syncOtherPhone({ sendRequest, simulation, step }) {
		await simulation.phones[1 - step.phoneIndex].sync.syncNow();
		return sendRequest();
	},
};

/** Creates two phones of one new account. The second one's clock is off by `clockOffsetMs`. */
export async function createSimulation(clockOffsetMs) {
	// Sequential ids make the order of records, and thus a failure, reproducible.
	let idCount = 0;
	const generateId = () => `id-${(idCount += 1)}`;
	const secondClock = createFakeClock(START_TIME);
	secondClock.advanceTime(clockOffsetMs);
	const firstPhone = await createFirstPhone({ generateId });
	const phones = [
		firstPhone,
		await createSecondPhone(firstPhone, { generateId, clock: secondClock }),
	];

	const simulation = {
		phones,
		/** `{resource, row}` for each save, in order. */
		saves: [],
		/** For each phone, the requests that timed out and have not reached the server yet. */
		delayedRequests: [[], []],

		async write(step) {
			const phone = phones[step.phoneIndex];
			const target = await WRITES[step.writeName](phone, step);
			if (target)
				simulation.saves.push({ resource: target[0], row: await findRow(phone, ...target) });
		},

		/** Syncs, with a fault in the request at `requestIndex` among the run's pulls or pushes. */
		async sync(step) {
			const phone = phones[step.phoneIndex];
			let requestIndex = -1;
			let faultResult;
			phone.interceptRequest = (request, sendRequest) => {
				if (!request.name.startsWith(step.direction)) return sendRequest();
				requestIndex += 1;
				if (requestIndex !== step.requestIndex) return sendRequest();
				faultResult = FAULTS[step.faultName]({ sendRequest, simulation, step });
				return faultResult;
			};
			await phone.sync.syncNow();
			phone.interceptRequest = null;
			// A restart outlasts the run that it terminates.
			await Promise.allSettled([faultResult]);
		},

		async deliverDelayedRequests({ phoneIndex }) {
			const requests = simulation.delayedRequests[phoneIndex].splice(0);
			await Promise.allSettled(requests.map((sendRequest) => sendRequest()));
		},

		async restart({ phoneIndex }) {
			const { crashReporter } = phones[phoneIndex];
			simulation.delayedRequests[phoneIndex] = [];
			phones[phoneIndex] = await restartPhone(phones[phoneIndex], { generateId, crashReporter });
			await phones[phoneIndex].doses.reconcileDoses();
		},

		setOnline: ({ phoneIndex, isOnline }) => phones[phoneIndex].network.setOnline(isOnline),

		/** Moves both clocks, and opens the app on one phone. */
		async advanceTime({ phoneIndex, durationMs }) {
			phones.forEach(({ clock }) => clock.advanceTime(durationMs));
			await phones[phoneIndex].doses.reconcileDoses();
		},
	};
	return simulation;
}
