import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

export default function PendingSyncMarker() {
	const { t } = useTranslation();
	return (
		<View className="flex-row items-center gap-1.5">
			<Icon name="cloud-upload-outline" tone="muted" size={17} />
			<Text variant="caption" tone="muted" className="shrink">
				{t('common.pendingSync')}
			</Text>
		</View>
	);
}
