import { useTranslation } from 'react-i18next';

import TextField from '@/components/fields/TextField';

export default function EmailField(inputProps) {
	const { t } = useTranslation();
	return (
		<TextField
			name="email"
			label={t('auth.email')}
			inputMode="email"
			autoComplete="email"
			autoCapitalize="none"
			autoCorrect={false}
			{...inputProps}
		/>
	);
}
