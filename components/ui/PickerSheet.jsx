import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@/components/ui/Button';
import Text from '@/components/ui/Text';

/** A bottom sheet around an inline picker. */
export default function PickerSheet({ title, onConfirm, onCancel, children }) {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();

	return (
		<Modal transparent animationType="fade" onRequestClose={onCancel}>
			<View className="flex-1 justify-end bg-black/60">
				<View
					className="gap-2.5 rounded-t-3xl bg-card px-4 pt-4"
					style={{ paddingBottom: 16 + insets.bottom }}
				>
					<Text role="heading" variant="heading" className="text-center">
						{title}
					</Text>
					<View className="items-center">{children}</View>
					<Button label={t('common.done')} onPress={onConfirm} />
					<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
				</View>
			</View>
		</Modal>
	);
}
