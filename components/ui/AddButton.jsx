import IconButton from '@/components/ui/IconButton';

/** The round button at the bottom right. Pass it to `ListScreen` as `addButton`. */
export default function AddButton({ label, onPress }) {
	return (
		<IconButton
			icon="add"
			label={label}
			tone="onTint"
			size={34}
			onPress={onPress}
			className="absolute bottom-4 right-4 h-16 w-16 bg-tint shadow-md"
		/>
	);
}
