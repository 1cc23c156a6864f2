import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

function ToastMessage({ type, text1, isVisible }) {
	useAnnouncement(isVisible ? text1 : null);
	if (!isVisible) return null;

	const isError = type === 'error';
	return (
		<View className="w-11/12 flex-row items-center gap-2.5 rounded-2xl border border-separator bg-card p-4 shadow-lg">
			<Icon
				name={isError ? 'alert-circle' : 'checkmark-circle'}
				tone={isError ? 'danger' : 'success'}
			/>
			<Text className="flex-1">{text1}</Text>
		</View>
	);
}

const renderToast = (props) => <ToastMessage {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Displays `Toast.show({type: 'success' | 'error', text1})`. */
export default function ToastHost() {
	const insets = useSafeAreaInsets();
	return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} visibilityTime={5000} />;
}
