import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useDependencies } from '@/context/DependenciesProvider';
import { toDateString, toTimeString } from '@/lib/dates';
import { formatDateString } from '@/lib/format';

const MODES = {
	date: { icon: 'calendar-outline', toValue: toDateString, formatValue: formatDateString },
	time: { icon: 'time-outline', toValue: toTimeString, formatValue: String },
};

/** Opens the phone's picker. `value` is `yyyy-MM-dd` or `HH:mm`, by `mode`, or `null`. */
export default function DateTimeInput({ mode, label, value, onChange }) {
	const { t } = useTranslation();
	const { DateTimeDialog, clock } = useDependencies();
	const [dialogValue, setDialogValue] = useState(null);
	const { icon, toValue, formatValue } = MODES[mode];
	const text = value ? formatValue(value) : t('common.choose');

	function openDialog() {
		Keyboard.dismiss();
		setDialogValue(value || toValue(clock.getNow()));
	}

	function selectValue(selectedValue) {
		setDialogValue(null);
		onChange(selectedValue);
	}

	return (
		<>
			<Pressable
				role="button"
				aria-label={`${label}: ${text}`}
				onPress={openDialog}
				className="min-h-[52px] shrink grow flex-row items-center gap-2 rounded-xl border border-outline bg-card px-3.5 py-2 active:opacity-60"
			>
				<Icon name={icon} tone="tint" size={22} />
				<Text tone={value ? 'foreground' : 'muted'}>{text}</Text>
			</Pressable>
			{dialogValue && (
				<DateTimeDialog
					mode={mode}
					title={label}
					value={dialogValue}
					onSelect={selectValue}
					onCancel={() => setDialogValue(null)}
				/>
			)}
		</>
	);
}
