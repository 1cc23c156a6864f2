const PROBLEM_MESSAGES = {
	invalidRequest: 'O código tem 8 letras e números, e nunca tem O, 0, I ou 1.',
	invalidCode: 'Código inválido, vencido ou já usado. Peça ao paciente para gerar outro.',
	rateLimited: 'Muitas tentativas com código errado. Espere alguns minutos.',
	unauthenticated: 'A sessão terminou. Saia e entre de novo.',
	notPharmacy: 'Esta conta não é de uma farmácia.',
	linkRevoked: 'Acesso negado. O paciente encerrou o compartilhamento com esta farmácia.',
	linkNotFound: 'Este paciente não está mais no Dozelo.',
};

export const settings = await (await fetch('settings.json')).json();

let idToken = null;

/** Errors in this module carry the text that the page shows. */
async function sendRequest(url, body) {
	const response = await fetch(url, {
		method: body ? 'POST' : 'GET',
		headers: {
			'Content-Type': 'application/json',
			...(idToken && { Authorization: `Bearer ${idToken}` }),
		},
		body: JSON.stringify(body),
	}).catch((cause) => {
		throw new Error('Sem conexão com o Dozelo. Tente de novo.', { cause });
	});
	return { isSuccess: response.ok, data: await response.json() };
}

export async function signIn({ email, password }) {
	const { isSuccess, data } = await sendRequest(settings.signInUrl, {
		email,
		password,
		returnSecureToken: true,
	});
	if (!isSuccess) throw new Error('Não foi possível entrar. Confira o e-mail e a senha.');
	idToken = data.idToken;
}

/** Calls `path` of the pharmacy API: POST with `body`, and otherwise GET. */
export async function callApi(path, body) {
	const { isSuccess, data } = await sendRequest(settings.apiUrl + path, body);
	if (!isSuccess) throw new Error(PROBLEM_MESSAGES[data.code] ?? 'O Dozelo falhou. Tente de novo.');
	return data;
}
