import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { TEXT_CLASS_BY_TONE } from '@/components/ui/tones';

const getTextClasses = cva('', {
	variants: {
		variant: {
			display: 'text-2xl font-bold',
			title: 'text-xl font-bold',
			heading: 'text-lg font-semibold',
			label: 'text-base font-semibold',
			body: 'text-base',
			caption: 'text-sm',
		},
		tone: TEXT_CLASS_BY_TONE,
	},
	defaultVariants: { variant: 'body', tone: 'foreground' },
});

export default function Text({ variant, tone, className, ...props }) {
	return (
		<NativeText className={twMerge(getTextClasses({ variant, tone }), className)} {...props} />
	);
}
