import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import ErrorText from '@/components/ui/ErrorText';
import Text from '@/components/ui/Text';

/** The label, hint and error around a form control. */
export default function Field({ label, hint, isOptional = false, error, className, children }) {
	const { t } = useTranslation();
	return (
		<View className={twMerge('gap-1.5', className)}>
			<Text variant="label">
				{label}
				{isOptional && (
					<Text tone="muted" className="font-normal">{` ${t('common.optional')}`}</Text>
				)}
			</Text>
			{children}
			{hint ? (
				<Text variant="caption" tone="muted">
					{hint}
				</Text>
			) : null}
			<ErrorText message={error?.message} />
		</View>
	);
}
