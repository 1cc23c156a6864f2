import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import PickerSheet from '@/components/ui/PickerSheet';
import { parseLocalDateTime, toDateString, toTimeString } from '@/lib/dates';

/** A day without a daylight-saving change, on which every time of day exists. */
const TIME_PICKER_DATE = '2024-01-15';

function toPickerDate(mode, value) {
	return mode === 'date'
		? parseLocalDateTime(value, '12:00', new Date())
		: parseLocalDateTime(TIME_PICKER_DATE, value, new Date());
}

function toFieldValue(mode, date) {
	return mode === 'date' ? toDateString(date) : toTimeString(date);
}

// The declarative component resets the open dialog whenever a callback prop changes identity.
function AndroidDialog({ mode, value, onSelect, onCancel }) {
	const selectDate = useEffectEvent((date) => onSelect(toFieldValue(mode, date)));
	const cancelSelection = useEffectEvent(() => onCancel());

	useEffect(() => {
		DateTimePickerAndroid.open({
			mode,
			value: toPickerDate(mode, value),
			// The 24-hour clock face has two rings of small targets.
			display: mode === 'time' ? 'spinner' : 'default',
			is24Hour: true,
			onValueChange: (_event, date) => selectDate(date),
			onDismiss: () => cancelSelection(),
		});
	}, [mode, value]);

	return null;
}

function IosDialog({ mode, title, value, onSelect, onCancel }) {
	const [date, setDate] = useState(() => toPickerDate(mode, value));

	return (
		<PickerSheet
			title={title}
			onConfirm={() => onSelect(toFieldValue(mode, date))}
			onCancel={onCancel}
		>
			<DateTimePicker
				mode={mode}
				value={date}
				display="spinner"
				locale="pt-BR"
				onValueChange={(_event, selectedDate) => setDate(selectedDate)}
			/>
		</PickerSheet>
	);
}

/** The phone's picker, open while mounted. `value` is `yyyy-MM-dd` or `HH:mm`, by `mode`. */
export default Platform.OS === 'android' ? AndroidDialog : IosDialog;
