import LostSessionBanner from '@/components/account/LostSessionBanner';
import RestoreProgressBanner from '@/components/account/RestoreProgressBanner';
import NextAppointment from '@/components/agenda/NextAppointment';
import LatestMeasurements from '@/components/measurements/LatestMeasurements';
import ReminderPermissionBanner from '@/components/reminders/ReminderPermissionBanner';
import TodayMedications from '@/components/today/TodayMedications';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { capitalizeText, formatLongDate } from '@/lib/format';

export default function TodayScreen() {
	const now = useNow();
	return (
		<Screen>
			<Text tone="muted">{capitalizeText(formatLongDate(now))}</Text>
			<LostSessionBanner />
			<RestoreProgressBanner />
			<ReminderPermissionBanner />
			<TodayMedications now={now} />
			<LatestMeasurements />
			<NextAppointment />
		</Screen>
	);
}
