import { callApi, settings, signIn } from './api.js';
import { renderResult } from './elements.js';
import { loadPatientDetail } from './patientDetail.js';
import { loadPatientList } from './patientList.js';

const getElement = (id) => document.getElementById(id);

let selectedLinkId = null;

function showPatient(linkId) {
	selectedLinkId = linkId;
	renderResult(getElement('patient'), () => loadPatientDetail(linkId));
	getElement('patient').scrollIntoView({ block: 'nearest' });
}

function refreshWorkspace() {
	renderResult(getElement('patient-list'), () => loadPatientList(selectedLinkId, showPatient));
	if (selectedLinkId) showPatient(selectedLinkId);
}

/** Calls `submitValues` on each submission of the form `formId`, and shows its error there. */
function handleSubmissions(formId, submitValues) {
	getElement(formId).addEventListener('submit', async (event) => {
		event.preventDefault();
		const values = Object.fromEntries(new FormData(event.target));
		event.submitter.disabled = true;
		await renderResult(getElement(`${formId}-status`), () => submitValues(values).then(() => []));
		event.submitter.disabled = false;
	});
}

handleSubmissions('sign-in', async (credentials) => {
	await signIn(credentials);
	getElement('sign-in').hidden = true;
	getElement('session-actions').hidden = false;
	getElement('workspace').hidden = false;
	refreshWorkspace();
});

handleSubmissions('redemption', async ({ code, customerId }) => {
	const link = await callApi('/v1/links', { code, customerId: customerId.trim() || null });
	getElement('redemption').reset();
	selectedLinkId = link.linkId;
	refreshWorkspace();
});

getElement('refresh').addEventListener('click', refreshWorkspace);

const signInForm = getElement('sign-in');
signInForm.email.value = settings.demoLogin.email;
signInForm.password.value = settings.demoLogin.password;
// Before this script has run, a submission would put the password in the URL.
signInForm.hidden = false;
