import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

export default function Card({ className, ...props }) {
	return <View className={twMerge('gap-2.5 rounded-2xl bg-card p-4', className)} {...props} />;
}
