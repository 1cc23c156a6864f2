import { View } from 'react-native';

import Text from '@/components/ui/Text';

/** A read-only row of a `RowGroup`. */
export default function ValueRow({ label, value }) {
	return (
		<View accessible className="px-4 py-3">
			<Text variant="caption" tone="muted">
				{label}
			</Text>
			<Text>{value}</Text>
		</View>
	);
}
