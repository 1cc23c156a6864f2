/** Creates an element. A string child becomes a text node, so a patient's text is never markup. */
export function createElement(tagName, properties, ...children) {
	const element = Object.assign(document.createElement(tagName), properties);
	element.append(...children.flat().filter(Boolean));
	return element;
}

/** @param {'success' | 'warning' | 'danger' | 'muted'} tone */
export const createBadge = (text, tone) =>
	createElement('span', { className: `badge ${tone}` }, text);

export const createNotice = (text, tone) =>
	createElement('p', { className: `notice ${tone}` }, text);

export const createCaption = (text) => createElement('small', {}, text);

/** @param {Object<string, Function>} columns - Maps each heading to the content of an item's cell. */
export function createTable(columns, items) {
	if (items.length === 0) return createNotice('Nenhum registro.', 'muted');
	const titles = Object.keys(columns);
	const createRow = (createCell) => createElement('tr', {}, titles.map(createCell));
	const headerRow = createRow((title) => createElement('th', {}, title));
	// On a narrow screen the cells are stacked, and the style sheet shows each `title` as a label.
	const rows = items.map((item) =>
		createRow((title) => createElement('td', { title }, columns[title](item))),
	);
	const table = createElement('table', {}, headerRow, rows);
	return createElement('div', { className: 'table' }, table);
}

/** Creates a button that stays pressed until one of its siblings is pressed. */
export function createToggleButton(content, onSelect, isPressed = false) {
	const button = createElement('button', { type: 'button', ariaPressed: isPressed }, content);
	button.addEventListener('click', () => {
		for (const sibling of button.parentElement.children) sibling.ariaPressed = sibling === button;
		onSelect();
	});
	return button;
}

/** Fills `container` with the elements that `loadElements` resolves to, or with its error. */
export async function renderResult(container, loadElements) {
	const placeholder = createNotice('Carregando…', 'muted');
	container.replaceChildren(placeholder);
	const elements = await loadElements().catch((error) => [createNotice(error.message, 'danger')]);
	// A later call has detached this placeholder, so a slow response cannot replace a newer one.
	placeholder.replaceWith(...elements);
}
