import { Children } from 'react';
import { View } from 'react-native';

/** A card that draws a separator between its children. */
export default function RowGroup({ children }) {
	return (
		<View className="overflow-hidden rounded-2xl bg-card">
			{Children.toArray(children).map((child, index) => (
				<View
					key={child.key}
					className={index > 0 ? 'border-t border-separator' : 'border-separator'}
				>
					{child}
				</View>
			))}
		</View>
	);
}
