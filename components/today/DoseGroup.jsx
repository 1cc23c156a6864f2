import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDoseActions } from '@/components/doses/useDoseActions';
import DoseRow from '@/components/today/DoseRow';
import ElapsedDoseGroup from '@/components/today/ElapsedDoseGroup';
import Button from '@/components/ui/Button';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import { formatTime } from '@/lib/format';

function DoseGroup({ group }) {
	const { t } = useTranslation();
	const { takeDoses } = useDoseActions();
	const time = formatTime(group.scheduledAt);
	const title = group.isYesterday ? t('today.yesterdayAt', { time }) : time;
	// A missed dose is recorded on its own, with the time at which it was really taken.
	const pendingDoses = group.doses.filter(
		({ status, state }) => status === 'pending' && state !== 'missed',
	);

	if (group.isElapsed && group.doses.length > 1) {
		return <ElapsedDoseGroup title={title} doses={group.doses} />;
	}

	return (
		<RowGroup>
			<View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-between gap-2 px-4 py-2">
				<Text role="heading" variant="title">
					{title}
				</Text>
				{pendingDoses.length > 1 && (
					<Button
						icon="checkmark-done"
						variant={pendingDoses[0].state === 'upcoming' ? 'plain' : 'primary'}
						label={t('today.takeAll')}
						aria-label={t('today.takeAllLabel', { time })}
						onPress={() => takeDoses(pendingDoses)}
					/>
				)}
			</View>
			{group.doses.map((dose) => (
				<DoseRow key={dose.id} dose={dose} />
			))}
		</RowGroup>
	);
}

export default memo(DoseGroup);
