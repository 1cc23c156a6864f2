import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import MeasurementForm from '@/components/measurements/MeasurementForm';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { parseTranscript } from '@/lib/voiceParser';
import { NUMERIC_FIELDS } from '@/schemas/measurement';

function getOutcome(transcript, hasValue) {
	if (hasValue) return 'understood';
	return transcript ? 'not-understood' : 'silence';
}

/** Listening again replaces the form, so it is offered only while nothing has been typed. */
function RetryButton({ onPress }) {
	const { t } = useTranslation();
	const { isDirty } = useFormState();
	if (isDirty) return null;
	return (
		<Button label={t('voice.retry')} variant="secondary" className="bg-card" onPress={onPress} />
	);
}

/** The form, filled from `transcript`. Without a value, it is empty and says why. */
export default function VoiceResultForm({ kind, transcript, errorCode, onRetry }) {
	const { t } = useTranslation();
	const parsed = parseTranscript(transcript) ?? { kind };
	const hasValue = NUMERIC_FIELDS.some((field) => Number.isInteger(parsed[field]));

	return (
		<MeasurementForm
			measurement={{ ...parsed, source: hasValue ? 'voice' : 'manual' }}
			notice={
				<Banner
					icon={errorCode ? 'mic-off' : 'mic'}
					title={transcript ? t('voice.quote', { text: transcript }) : undefined}
					message={t(`voice.outcomes.${errorCode ?? getOutcome(transcript, hasValue)}`)}
				>
					{errorCode !== 'permission-denied' && <RetryButton onPress={onRetry} />}
				</Banner>
			}
		/>
	);
}
