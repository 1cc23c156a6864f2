<!doctype html>
<html lang="pt-BR">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Balcão · sistema de farmácia de demonstração</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="style.css" />
		<script type="module" src="main.js"></script>
	</head>
	<body>
		<header class="masthead">
			<h1>Balcão</h1>
			<p>Sistema de farmácia de demonstração</p>
			<nav id="session-actions" hidden>
				<button id="refresh" type="button">Atualizar</button>
				<a href="/">Sair</a>
			</nav>
		</header>

		<form id="sign-in" class="panel" hidden>
			<h2>Conta da farmácia</h2>
			<label>E-mail <input name="email" type="email" autocomplete="username" required /></label>
			<label
				>Senha <input name="password" type="password" autocomplete="current-password" required
			/></label>
			<div id="sign-in-status" aria-live="polite"></div>
			<button class="primary">Entrar</button>
		</form>

		<main id="workspace" hidden>
			<aside>
				<form id="redemption" class="panel" autocomplete="off">
					<h2>Novo paciente</h2>
					<label
						>Código do paciente <input name="code" class="code" placeholder="ABCD 2345" required
					/></label>
					<label>Número do cliente (opcional) <input name="customerId" maxlength="64" /></label>
					<div id="redemption-status" aria-live="polite"></div>
					<button class="primary">Conectar</button>
				</form>
				<section class="panel">
					<h2>Pacientes</h2>
					<div id="patient-list"></div>
				</section>
			</aside>
			<section id="patient" class="panel" aria-label="Dados do paciente">
				<p class="muted">Escolha um paciente, ou digite o código que ele mostra no Dozelo.</p>
			</section>
		</main>
	</body>
</html>
