import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DoseStateBadge from '@/components/doses/DoseStateBadge';
import { useDoseActions } from '@/components/doses/useDoseActions';
import MedicationName from '@/components/medications/MedicationName';
import Button from '@/components/ui/Button';
import OverflowMenu from '@/components/ui/OverflowMenu';
import Text from '@/components/ui/Text';
import { formatDoseAmount } from '@/lib/doseFormat';

export default function DoseRow({ dose }) {
	const { t } = useTranslation();
	const { takeDoses, skipDose, snoozeDose, openDoseForm, getMenuProps } = useDoseActions();
	const menuProps = getMenuProps(dose);

	function getLabelProps(key) {
		const label = t(`today.dose.${key}`);
		return {
			label,
			'aria-label': t('today.dose.actionLabel', { action: label, name: menuProps.name }),
		};
	}

	return (
		<View className="gap-2.5 py-3 pl-4">
			<View className="flex-row">
				<View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
					<View accessible className="max-w-full gap-0.5">
						<MedicationName name={dose.medicationName} strength={dose.strength} variant="label" />
						<Text tone="muted">{formatDoseAmount(dose.doseAmount, dose.doseUnit)}</Text>
						<DoseStateBadge dose={dose} />
					</View>
					{dose.state === 'upcoming' && (
						<Button
							variant="secondary"
							{...getLabelProps('take')}
							onPress={() => takeDoses([dose])}
						/>
					)}
					{dose.state === 'missed' && (
						<Button
							variant="secondary"
							{...getLabelProps('record')}
							onPress={() => openDoseForm(dose)}
						/>
					)}
				</View>
				<OverflowMenu {...menuProps} />
			</View>
			{(dose.state === 'due' || dose.state === 'snoozed') && (
				<View className="flex-row flex-wrap gap-2 pr-4">
					<Button
						className="grow px-3"
						{...getLabelProps('take')}
						onPress={() => takeDoses([dose])}
					/>
					<Button
						variant="secondary"
						className="grow px-2.5"
						{...getLabelProps('snooze')}
						onPress={() => snoozeDose(dose)}
					/>
					<Button
						variant="secondary"
						className="grow px-2.5"
						{...getLabelProps('skip')}
						onPress={() => skipDose(dose)}
					/>
				</View>
			)}
		</View>
	);
}
