import { useTranslation } from 'react-i18next';

import Badge from '@/components/ui/Badge';
import PendingSyncMarker from '@/components/ui/PendingSyncMarker';
import { formatTime } from '@/lib/format';

export const STYLE_BY_STATE = {
	due: { tone: 'tint', icon: 'alarm' },
	snoozed: { tone: 'caution', icon: 'time' },
	taken: { tone: 'success', icon: 'checkmark-circle' },
	skipped: { tone: 'muted', icon: 'remove-circle' },
	missed: { tone: 'danger', icon: 'alert-circle' },
};

/** The `state` of `dose`, and the pending-sync marker of an action that the patient recorded. */
export default function DoseStateBadge({ dose }) {
	const { t } = useTranslation();
	if (dose.state === 'upcoming') return null;

	const time = formatTime(dose.actedAt ?? dose.snoozedUntil ?? dose.scheduledAt);
	return (
		<>
			<Badge label={t(`today.state.${dose.state}`, { time })} {...STYLE_BY_STATE[dose.state]} />
			{dose.isPendingSync && dose.recordedAt > 0 && <PendingSyncMarker />}
		</>
	);
}
