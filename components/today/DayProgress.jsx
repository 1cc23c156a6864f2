import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import Card from '@/components/ui/Card';
import ProgressBar from '@/components/ui/ProgressBar';
import Text from '@/components/ui/Text';

export default function DayProgress({ groups }) {
	const { t } = useTranslation();
	const doses = groups.filter((group) => !group.isYesterday).flatMap((group) => group.doses);
	if (doses.length === 0)
		return <Banner icon="calendar-clear-outline" message={t('today.noDoses')} />;

	const takenCount = doses.filter(({ status }) => status === 'taken').length;
	const label = t('today.progress', { takenCount, count: doses.length });
	if (takenCount === doses.length) {
		return (
			<Banner tone="success" icon="checkmark-circle" title={t('today.allTaken')} message={label} />
		);
	}

	return (
		<Card>
			<Text aria-hidden variant="label">
				{label}
			</Text>
			<ProgressBar label={label} fraction={takenCount / doses.length} />
		</Card>
	);
}
