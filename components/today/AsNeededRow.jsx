import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDoseActions } from '@/components/doses/useDoseActions';
import MedicationName from '@/components/medications/MedicationName';
import Button from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import OverflowMenu from '@/components/ui/OverflowMenu';
import Text from '@/components/ui/Text';
import { HOUR_MS } from '@/constants/time';
import { useDoseMutation, useLastTakenDose } from '@/hooks/doses';
import { formatDoseAmount } from '@/lib/doseFormat';
import { formatRelativeDateTime } from '@/lib/format';

/** A second record within this time may be a repeated tap. It is not a dosing interval. */
const DUPLICATE_WINDOW_MS = HOUR_MS;

export default function AsNeededRow({ medication, now }) {
	const { t } = useTranslation();
	const requestConfirmation = useConfirmation();
	const { getMenuProps } = useDoseActions();
	const { mutate, isPending } = useDoseMutation();
	const { data: lastDose, isSuccess } = useLastTakenDose(medication.id);
	const label = t('today.asNeeded.take');
	const when = lastDose && formatRelativeDateTime(lastDose.actedAt, now);

	async function confirmRepeat() {
		if (!lastDose || now.getTime() - lastDose.actedAt > DUPLICATE_WINDOW_MS) return true;
		return requestConfirmation({
			title: t('today.asNeeded.repeatTitle'),
			message: t('today.asNeeded.repeatMessage', { name: medication.name, when }),
			confirmLabel: t('today.asNeeded.repeatConfirm'),
		});
	}

	async function logDose() {
		if (await confirmRepeat()) mutate((doses) => doses.logAsNeededDose(medication.id));
	}

	return (
		<View className="gap-2.5 py-3 pl-4">
			<View className="flex-row">
				<View accessible className="flex-1 gap-0.5">
					<MedicationName name={medication.name} strength={medication.strength} variant="label" />
					<Text tone="muted">{formatDoseAmount(medication.doseAmount, medication.doseUnit)}</Text>
					{isSuccess && (
						<Text>
							{lastDose ? t('today.asNeeded.lastTaken', { when }) : t('today.asNeeded.neverTaken')}
						</Text>
					)}
				</View>
				{lastDose && <OverflowMenu {...getMenuProps(lastDose)} />}
			</View>
			<Button
				variant="secondary"
				className="mr-4"
				label={label}
				aria-label={t('today.dose.actionLabel', { action: label, name: medication.name })}
				isBusy={isPending}
				onPress={logDose}
			/>
		</View>
	);
}
