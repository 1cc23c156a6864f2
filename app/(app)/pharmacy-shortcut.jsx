import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import TextList from '@/components/account/TextList';
import Card from '@/components/ui/Card';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { PHARMACY_TAB_URL } from '@/constants/links';

export default function ShortcutInstructionsScreen() {
	const { t } = useTranslation();
	const textKey = `pharmacy.shortcut.${Platform.select({ ios: 'ios', default: 'android' })}`;

	return (
		<Screen title={t('pharmacy.shortcut.title')}>
			<Text>{t(`${textKey}.introduction`)}</Text>
			<Card>
				<TextList textKey={`${textKey}.steps`} isNumbered />
			</Card>
			{Platform.OS === 'ios' && (
				<Card>
					<Text selectable variant="heading" className="text-center">
						{PHARMACY_TAB_URL}
					</Text>
				</Card>
			)}
		</Screen>
	);
}
