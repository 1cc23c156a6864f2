import { useState } from 'react';

import PickerSheet from '@/components/ui/PickerSheet';

/** The browser's own input, because the native picker renders nothing here. */
export default function DateTimeDialog({ mode, title, value, onSelect, onCancel }) {
	const [inputValue, setInputValue] = useState(value);

	return (
		<PickerSheet title={title} onConfirm={() => onSelect(inputValue || value)} onCancel={onCancel}>
			<input
				type={mode}
				aria-label={title}
				value={inputValue}
				onChange={(event) => setInputValue(event.target.value)}
				style={{ fontSize: 28, margin: 16 }}
			/>
		</PickerSheet>
	);
}
