import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import AppointmentSummary from '@/components/agenda/AppointmentSummary';
import Badge from '@/components/ui/Badge';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import PendingSyncMarker from '@/components/ui/PendingSyncMarker';
import RecordCard from '@/components/ui/RecordCard';
import { useDeleteAppointment, useSetAppointmentStatus } from '@/hooks/appointments';
import { hasPendingReminder } from '@/lib/appointments';

const STATUS_STYLES = {
	scheduled: { icon: 'arrow-undo-outline' },
	done: { icon: 'checkmark-circle-outline', tone: 'success' },
	cancelled: { icon: 'close-circle-outline', tone: 'muted' },
};

export default function AgendaItem({ appointment, now }) {
	const { t } = useTranslation();
	const router = useRouter();
	const requestConfirmation = useConfirmation();
	const { mutate: setStatus } = useSetAppointmentStatus();
	const { mutate: softDeleteAppointment } = useDeleteAppointment();
	const { id, type, title, status, reminderOffsetMin, isPendingSync } = appointment;
	const isScheduled = status === 'scheduled';

	const openForm = () => router.navigate({ pathname: '/forms/appointment', params: { id } });

	async function confirmDeletion() {
		const isConfirmed = await requestConfirmation({
			title: t('agenda.deletion.title'),
			message: t('agenda.deletion.message', { title }),
			confirmLabel: t('common.delete'),
			isDestructive: true,
		});
		if (isConfirmed) softDeleteAppointment(id);
	}

	const statusActions = (isScheduled ? ['done', 'cancelled'] : ['scheduled']).map((nextStatus) => ({
		label: t(`agenda.actions.${nextStatus}`),
		icon: STATUS_STYLES[nextStatus].icon,
		onPress: () => setStatus({ id, status: nextStatus }),
	}));
	const actions = [
		{ label: t('common.edit'), icon: 'create-outline', onPress: openForm },
		...statusActions,
		{
			label: t('common.delete'),
			icon: 'trash-outline',
			onPress: confirmDeletion,
			isDestructive: true,
		},
	];

	return (
		<RecordCard name={title} actions={actions} onPress={openForm}>
			<AppointmentSummary appointment={appointment} now={now} />
			{hasPendingReminder(appointment, now) && (
				<Badge
					icon="notifications-outline"
					label={t('agenda.reminder', { offset: t(`agenda.reminderOffsets.${reminderOffsetMin}`) })}
					className="mt-1"
				/>
			)}
			{!isScheduled && (
				<Badge
					label={t(`agenda.statusBadges.${type}.${status}`)}
					className="mt-1"
					{...STATUS_STYLES[status]}
				/>
			)}
			{isPendingSync && <PendingSyncMarker />}
		</RecordCard>
	);
}
