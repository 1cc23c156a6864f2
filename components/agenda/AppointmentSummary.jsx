import { useTranslation } from 'react-i18next';

import Text from '@/components/ui/Text';
import { formatAppointmentStart } from '@/lib/appointments';
import { capitalizeText } from '@/lib/format';

/** The lines of a card that say what `appointment` is, when and where. */
export default function AppointmentSummary({ appointment, now }) {
	const { t } = useTranslation();
	const { type, title, startsAt, place, notes } = appointment;

	return (
		<>
			<Text variant="label">{title}</Text>
			<Text>{capitalizeText(formatAppointmentStart(startsAt, now))}</Text>
			<Text tone="muted">{[t(`agenda.types.${type}`), place].filter(Boolean).join(' · ')}</Text>
			{notes ? (
				<Text tone="muted" numberOfLines={3}>
					{notes}
				</Text>
			) : null}
		</>
	);
}
