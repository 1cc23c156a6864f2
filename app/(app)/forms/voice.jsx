import { useState } from 'react';

import MeasurementForm from '@/components/measurements/MeasurementForm';
import { useKindParameter } from '@/components/measurements/useKindParameter';
import ListeningSheet from '@/components/voice/ListeningSheet';
import VoiceResultForm from '@/components/voice/VoiceResultForm';

export default function VoiceSheet() {
	const kind = useKindParameter();
	const [result, setResult] = useState(null);
	const [isSkipped, setIsSkipped] = useState(false);

	if (isSkipped) return <MeasurementForm measurement={{ kind }} />;
	if (result) return <VoiceResultForm kind={kind} {...result} onRetry={() => setResult(null)} />;
	return <ListeningSheet kind={kind} onEnd={setResult} onSkip={() => setIsSkipped(true)} />;
}
