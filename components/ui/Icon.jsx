import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '@/hooks/usePalette';

/** A decorative Ionicon. The control or text beside it carries the screen-reader label. */
export default function Icon({ name, tone = 'foreground', size = 24 }) {
	const palette = usePalette();
	return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
}
