import { useTranslation } from 'react-i18next';

import TextField from '@/components/fields/TextField';

export default function IdentityFields() {
	const { t } = useTranslation();
	return (
		<>
			<TextField
				name="displayName"
				label={t('profile.displayName')}
				hint={t('profile.displayNameHint')}
				autoComplete="name"
				autoCapitalize="words"
				autoCorrect={false}
			/>
			<TextField
				name="birthYear"
				label={t('profile.birthYear')}
				hint={t('profile.birthYearHint')}
				isOptional
				inputMode="numeric"
				autoComplete="birthdate-year"
			/>
		</>
	);
}
