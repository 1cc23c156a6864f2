import { useTranslation } from 'react-i18next';

import TextField from '@/components/fields/TextField';
import Text from '@/components/ui/Text';

/** Fits `12,5`, and lets a fourth digit be refused instead of dropped. */
const MAX_CHARACTER_COUNT = 4;

/** A large numeric input for the form value `name`, followed by `unit`. */
export default function NumberField({ name, unit, ...fieldProps }) {
	const { t } = useTranslation();
	return (
		<TextField
			name={name}
			label={t(`measurements.form.${name}`)}
			inputMode="numeric"
			maxLength={MAX_CHARACTER_COUNT}
			inputClassName="text-xl font-bold"
			accessory={
				<Text variant="caption" tone="muted">
					{unit}
				</Text>
			}
			{...fieldProps}
		/>
	);
}
