import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import AppointmentSummary from '@/components/agenda/AppointmentSummary';
import Icon from '@/components/ui/Icon';
import SectionTitle from '@/components/ui/SectionTitle';
import { useNextAppointment } from '@/hooks/appointments';
import { useNow } from '@/hooks/useNow';

/** Today's section for the next appointment, which opens the Agenda. Renders nothing without one. */
export default function NextAppointment() {
	const { t } = useTranslation();
	const router = useRouter();
	const now = useNow();
	const appointment = useNextAppointment(now);
	if (!appointment) return null;

	return (
		<>
			<SectionTitle>{t(`agenda.next.${appointment.type}`)}</SectionTitle>
			<Pressable
				role="button"
				onPress={() => router.navigate('/agenda')}
				className="flex-row items-center gap-2 rounded-2xl bg-card p-4 active:opacity-60"
			>
				<View className="flex-1 gap-1">
					<AppointmentSummary appointment={appointment} now={now} />
				</View>
				<Icon name="chevron-forward" tone="muted" size={20} />
			</Pressable>
		</>
	);
}
