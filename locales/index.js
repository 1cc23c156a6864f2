import { createInstance } from 'i18next';

import agenda from './pt-BR/agenda.json';
import auth from './pt-BR/auth.json';
import common from './pt-BR/common.json';
import dataExport from './pt-BR/dataExport.json';
import measurements from './pt-BR/measurements.json';
import medications from './pt-BR/medications.json';
import pharmacy from './pt-BR/pharmacy.json';
import privacy from './pt-BR/privacy.json';
import profile from './pt-BR/profile.json';
import reminders from './pt-BR/reminders.json';
import report from './pt-BR/report.json';
import schedule from './pt-BR/schedule.json';
import sync from './pt-BR/sync.json';
import today from './pt-BR/today.json';
import voice from './pt-BR/voice.json';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so there i18next selects `_one` for 1 and `_other` for any other
// count. Pass only integers as `count`, and define `_zero` where 0 can occur.
i18n.init({
	lng: 'pt-BR',
	initAsync: false,
	// React Native renders text literally, and the report escapes its own HTML.
	interpolation: { escapeValue: false },
	resources: {
		'pt-BR': {
			translation: {
				agenda,
				auth,
				common,
				dataExport,
				measurements,
				medications,
				pharmacy,
				privacy,
				profile,
				reminders,
				report,
				schedule,
				sync,
				today,
				voice,
			},
		},
	},
});

/** Translates outside React. Components call `useTranslation`. */
export const t = i18n.getFixedT('pt-BR');
