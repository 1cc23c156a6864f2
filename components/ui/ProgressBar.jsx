import { View } from 'react-native';

/** Shows `fraction`, from 0 to 1. */
export default function ProgressBar({ label, fraction }) {
	const percent = Math.round(fraction * 100);
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="h-2.5 overflow-hidden rounded-full bg-separator"
		>
			<View className="h-full rounded-full bg-tint" style={{ width: `${percent}%` }} />
		</View>
	);
}
