import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '@/components/ui/Text';

/** Renders the locale array at `textKey` as a bulleted or numbered list. */
export default function TextList({ textKey, isNumbered = false }) {
	const { t } = useTranslation();

	return t(textKey, { returnObjects: true }).map((item, index) => (
		<View key={item} accessible className="flex-row gap-2.5">
			<Text variant="label" tone="muted" aria-hidden={!isNumbered}>
				{isNumbered ? `${index + 1}.` : '•'}
			</Text>
			<Text className="flex-1">{item}</Text>
		</View>
	));
}
