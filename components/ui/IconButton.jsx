import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from '@/components/ui/Icon';

export default function IconButton({ icon, label, tone = 'tint', size = 26, className, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className={twMerge(
				'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
				className,
			)}
			{...props}
		>
			<Icon name={icon} tone={tone} size={size} />
		</Pressable>
	);
}
