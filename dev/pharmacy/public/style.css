:root {
	color-scheme: light dark;
	--background: light-dark(#eef2f0, #101614);
	--panel: light-dark(#ffffff, #1b2421);
	--text: light-dark(#16211d, #edf3f0);
	--muted: light-dark(#515f59, #a5b4ad);
	--border: light-dark(#d3dcd8, #35433e);
	--accent: light-dark(#0b6b53, #6fd6b5);
	--success: light-dark(#14692f, #6fd98f);
	--warning: light-dark(#8a4500, #ffbb73);
	--danger: light-dark(#ab171d, #ff9490);
}

* {
	box-sizing: border-box;
	margin: 0;
}
[hidden],
div:empty,
nav:empty {
	display: none !important;
}
body {
	background: var(--background);
	color: var(--text);
	font:
		1rem/1.45 system-ui,
		sans-serif;
	overflow-wrap: break-word;
}
h1,
h2 {
	font-size: 1.25rem;
}
h3 {
	margin-top: 10px;
	font-size: 1.05rem;
}
small {
	display: block;
}
small,
.muted,
th,
dt {
	color: var(--muted);
}

button,
input {
	min-height: 44px;
	padding: 8px 14px;
	border: 1px solid var(--border);
	border-radius: 6px;
	background: none;
	color: inherit;
	font: inherit;
}
button {
	cursor: pointer;
}
button:active {
	opacity: 0.7;
}
button.primary {
	border: 0;
	background: var(--accent);
	color: var(--panel);
	font-weight: 600;
}
button[aria-pressed='true'] {
	border-color: var(--accent);
	background: color-mix(in srgb, var(--accent) 10%, transparent);
}
input {
	width: 100%;
	margin-top: 4px;
	border-color: var(--muted);
}
input.code {
	font-family: monospace;
	letter-spacing: 0.12em;
	text-transform: uppercase;
}

.masthead,
nav {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 8px 14px;
}
.masthead {
	min-height: 68px;
	padding: 12px 20px;
	background: #0a4a3b;
	color: #ffffff;
}
.masthead p {
	flex: auto;
}
.masthead button {
	border-color: currentColor;
}
.masthead a {
	padding: 10px;
	color: inherit;
}

main {
	display: flex;
	flex-wrap: wrap;
	align-items: start;
	gap: 16px;
	max-width: 84rem;
	margin: auto;
	padding: 16px;
}
aside {
	flex: 1 20rem;
}
#patient {
	flex: 999 34rem;
}
#sign-in {
	width: min(24rem, 100% - 32px);
	margin: 10vh auto;
}
aside,
.panel,
.records,
#patient-list {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	gap: 14px;
	min-width: 0;
}
.panel {
	padding: 18px;
	border: 1px solid var(--border);
	border-radius: 8px;
	background: var(--panel);
}
#patient-list button {
	display: grid;
	justify-items: start;
	gap: 2px;
	text-align: left;
}

.success {
	color: var(--success);
}
.warning {
	color: var(--warning);
}
.danger {
	color: var(--danger);
}
.badge,
.notice {
	border-radius: 4px;
	background: color-mix(in srgb, currentColor 11%, transparent);
}
.badge {
	display: inline-block;
	padding: 1px 8px;
	font-size: 0.875rem;
	font-weight: 600;
}
.notice {
	padding: 10px 14px;
}

dl {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(min(11rem, 100%), 1fr));
	gap: 10px;
}
dl > div {
	padding: 12px 14px;
	border-radius: 6px;
	background: var(--background);
}
dd strong {
	font-size: 1.6rem;
}

.table {
	overflow-x: auto;
}
table {
	width: 100%;
	border-collapse: collapse;
	font-variant-numeric: tabular-nums;
}
th,
td {
	padding: 8px 14px 8px 0;
	border-bottom: 1px solid var(--border);
	text-align: left;
	vertical-align: top;
}
th {
	font-size: 0.875rem;
}

@media (max-width: 40rem) {
	th {
		display: none;
	}
	td {
		display: block;
		padding: 2px 0;
		border: 0;
	}
	td:first-child {
		padding-top: 8px;
		border-top: 1px solid var(--border);
	}
	td:last-child {
		padding-bottom: 10px;
	}
	td:not(:empty)::before {
		content: attr(title) ': ';
		color: var(--muted);
	}
}
