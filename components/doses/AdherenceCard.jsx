import { useTranslation } from 'react-i18next';

import Card from '@/components/ui/Card';
import ProgressBar from '@/components/ui/ProgressBar';
import QueryContent from '@/components/ui/QueryContent';
import Text from '@/components/ui/Text';
import { useAdherence } from '@/hooks/doses';

export default function AdherenceCard({ medicationId, now }) {
	const { t } = useTranslation();
	const query = useAdherence(medicationId, now);
	const title = t('medications.history.adherence');

	return (
		<QueryContent query={query}>
			{({ percent, ...counts }) => (
				<Card className="gap-1.5">
					<Text variant="label">{title}</Text>
					{percent === null ? (
						<Text tone="muted">{t('medications.history.noAdherence')}</Text>
					) : (
						<>
							<Text variant="display">{`${percent}%`}</Text>
							<ProgressBar label={title} fraction={percent / 100} />
							<Text variant="caption" tone="muted">
								{t('medications.history.counts', counts)}
							</Text>
						</>
					)}
				</Card>
			)}
		</QueryContent>
	);
}
