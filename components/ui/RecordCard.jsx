import { Pressable, View } from 'react-native';

import OverflowMenu from '@/components/ui/OverflowMenu';

/** A list item that opens on a tap, with an overflow menu of `actions` for the record `name`. */
export default function RecordCard({ name, actions, onPress, children }) {
	return (
		<View className="flex-row items-start rounded-2xl bg-card">
			<Pressable
				role="button"
				onPress={onPress}
				className="flex-1 gap-1 py-4 pl-4 active:opacity-60"
			>
				{children}
			</Pressable>
			<View className="pt-1">
				<OverflowMenu name={name} actions={actions} />
			</View>
		</View>
	);
}
