import { SECOND_MS } from '@/constants/time';
import { createFakeNotifier } from '@/test/fakes/notifier';

const OPEN_ACTIONS = { open: 'Abrir' };
const DOSE_ACTIONS = { taken: 'Tomei', snooze: 'Adiar 10 min', skipped: 'Pular', ...OPEN_ACTIONS };

/** Shows each due notification as a dialog over the page, with its action buttons. */
export function createBrowserNotifier() {
	const notifier = createFakeNotifier();

	function showNotification(notification) {
		const dialog = document.body.appendChild(document.createElement('dialog'));
		dialog.style.font = '16px system-ui';
		dialog.innerText = `${notification.title}\n${notification.body}\n\n`;
		const actions = notification.data.doseIds ? DOSE_ACTIONS : OPEN_ACTIONS;
		for (const [action, label] of Object.entries(actions)) {
			const button = dialog.appendChild(document.createElement('button'));
			button.textContent = label;
			button.onclick = () => {
				dialog.remove();
				notifier.sendResponse(notification, action);
			};
		}
		dialog.showModal();
	}

	setInterval(() => notifier.fireDue(new Date()).forEach(showNotification), SECOND_MS);
	return notifier;
}
