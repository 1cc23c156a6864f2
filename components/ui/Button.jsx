import { ActivityIndicator, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';

const STYLE_BY_VARIANT = {
	primary: { containerClass: 'bg-tint', tone: 'onTint' },
	secondary: { containerClass: 'bg-tintSoft', tone: 'tint' },
	plain: { containerClass: 'px-2', tone: 'tint' },
	danger: { containerClass: 'bg-danger', tone: 'onTint' },
	dangerSecondary: { containerClass: 'bg-dangerSoft', tone: 'danger' },
};

export default function Button({
	label,
	icon,
	variant = 'primary',
	isBusy = false,
	className,
	...props
}) {
	const palette = usePalette();
	const { containerClass, tone } = STYLE_BY_VARIANT[variant];

	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={isBusy}
			disabled={isBusy}
			className={twMerge(
				'min-h-[52px] max-w-full flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70',
				containerClass,
				className,
			)}
			{...props}
		>
			{isBusy && <ActivityIndicator color={palette[tone]} />}
			{!isBusy && icon && <Icon name={icon} tone={tone} size={22} />}
			<Text variant="label" tone={tone} className="shrink text-center">
				{label}
			</Text>
		</Pressable>
	);
}
