import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { HOUR_MS } from '@/constants/time';
import { useDependencies } from '@/context/DependenciesProvider';
import { useDoseMutation } from '@/hooks/doses';
import { formatRelativeDay, formatTime } from '@/lib/format';

/** A tap on a dose further ahead is probably a mistake, and it would cancel the reminder. */
const MAX_UNCONFIRMED_LEAD_MS = 2 * HOUR_MS;

export function useDoseActions() {
	const { t } = useTranslation();
	const router = useRouter();
	const { clock } = useDependencies();
	const requestConfirmation = useConfirmation();
	const { mutate } = useDoseMutation();

	async function confirmLead(scheduledAt) {
		if (scheduledAt - clock.getNow().getTime() <= MAX_UNCONFIRMED_LEAD_MS) return true;
		return requestConfirmation({
			title: t('today.early.title'),
			message: t('today.early.message', { time: formatTime(scheduledAt) }),
			confirmLabel: t('today.early.confirm'),
		});
	}

	/** Takes `sameTimeDoses` now. */
	async function takeDoses(sameTimeDoses) {
		if (!(await confirmLead(sameTimeDoses[0].scheduledAt))) return;
		const doseIds = sameTimeDoses.map(({ id }) => id);
		mutate((doses) => doses.recordDoses(doseIds, 'taken'));
	}

	const skipDose = ({ id }) => mutate((doses) => doses.recordDoses([id], 'skipped'));
	const snoozeDose = ({ id }) => mutate((doses) => doses.snoozeDoses([id]));
	const undoDose = ({ id }) => mutate((doses) => doses.undoDose(id));
	const openDoseForm = ({ id }) => router.navigate({ pathname: '/forms/dose', params: { id } });

	function getDoseName({ medicationName, scheduledAt }) {
		const now = clock.getNow();
		return t(isSameDay(now, scheduledAt) ? 'today.dose.name' : 'today.dose.nameWithDay', {
			name: medicationName,
			day: formatRelativeDay(scheduledAt, now),
			time: formatTime(scheduledAt),
		});
	}

	/** Returns the props of the overflow menu of `dose`. */
	function getMenuProps(dose) {
		const createAction = (key, icon, action) => ({
			label: t(`today.dose.${key}`),
			icon,
			onPress: () => action(dose),
		});
		const actions =
			dose.status === 'pending'
				? [
						createAction('takenAtAnotherTime', 'time-outline', openDoseForm),
						createAction('skip', 'remove-circle-outline', skipDose),
					]
				: [
						createAction('undo', 'arrow-undo-outline', undoDose),
						createAction('correct', 'create-outline', openDoseForm),
					];
		return { name: getDoseName(dose), actions };
	}

	return { takeDoses, skipDose, snoozeDose, openDoseForm, getMenuProps };
}
