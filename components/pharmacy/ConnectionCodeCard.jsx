import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import Text from '@/components/ui/Text';
import { SECOND_MS } from '@/constants/time';
import { useNow } from '@/hooks/useNow';
import { formatCodeCountdown } from '@/lib/sharing';

/** At a larger scale, four wide letters overflow a 360 dp screen. */
const MAX_CODE_FONT_SCALE = 1.6;

/** Shows `code` until `expiresAt`, which is in the phone's clock. */
export default function ConnectionCodeCard({ code, expiresAt }) {
	const { t } = useTranslation();
	const remainingMs = expiresAt - useNow(SECOND_MS).getTime();

	if (remainingMs <= 0) {
		return (
			<EmptyState
				icon="time-outline"
				title={t('pharmacy.code.expiredTitle')}
				message={t('pharmacy.code.expiredMessage')}
			/>
		);
	}

	return (
		<Card>
			<Text role="heading" variant="heading" className="text-center">
				{t('pharmacy.code.title')}
			</Text>
			<View
				accessible
				// The commas make a screen reader spell the code instead of pronouncing it as a word.
				aria-label={t('pharmacy.code.spokenLabel', { characters: [...code].join(', ') })}
				className="flex-row flex-wrap justify-center gap-x-4 rounded-xl bg-background py-4"
			>
				{code.match(/.{4}/g).map((group, index) => (
					<Text
						key={index}
						maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
						className="text-3xl font-bold tracking-[2px]"
					>
						{group}
					</Text>
				))}
			</View>
			<Text variant="label" className="text-center">
				{t('pharmacy.code.remaining', { duration: formatCodeCountdown(remainingMs) })}
			</Text>
			<Text tone="muted" className="text-center">
				{t('pharmacy.code.warning')}
			</Text>
		</Card>
	);
}
