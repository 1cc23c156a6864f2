import { useTranslation } from 'react-i18next';

import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { STORAGE_CONSENT_VERSION } from '@/constants/consent';
import { useCloseScreen } from '@/hooks/useCloseScreen';

export default function PrivacyNoticeScreen() {
	const { t } = useTranslation();
	const closeScreen = useCloseScreen();

	return (
		<Screen title={t('privacy.notice.title')}>
			<Banner icon="shield-checkmark" message={t('privacy.notice.summary')} />
			{t('privacy.notice.sections', { returnObjects: true }).map(({ title, paragraphs }) => (
				<Card key={title}>
					<Text role="heading" variant="heading">
						{title}
					</Text>
					{paragraphs.map((paragraph) => (
						<Text key={paragraph}>{paragraph}</Text>
					))}
				</Card>
			))}
			<Text variant="caption" tone="muted" className="text-center">
				{t('privacy.notice.version', { version: STORAGE_CONSENT_VERSION })}
			</Text>
			<Button label={t('privacy.notice.close')} variant="secondary" onPress={closeScreen} />
		</Screen>
	);
}
