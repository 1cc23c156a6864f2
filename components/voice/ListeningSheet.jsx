import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import SheetScreen from '@/components/ui/SheetScreen';
import Text from '@/components/ui/Text';
import { useSpeechRecognition } from '@/hooks/useSpeechRecognition';

/** Listens while it is mounted. It shows example phrases of `kind` until there is a transcript. */
export default function ListeningSheet({ kind, onEnd, onSkip }) {
	const { t } = useTranslation();
	const { transcript, stopRecognition } = useSpeechRecognition(onEnd);
	const isListening = transcript !== null;
	const phrases = transcript ? [transcript] : t(`voice.examples.${kind}`, { returnObjects: true });

	return (
		<SheetScreen
			title={t('voice.title')}
			footer={<Button label={t('voice.finish')} onPress={() => stopRecognition()} />}
		>
			<View className="items-center gap-2">
				<View
					className={`h-24 w-24 items-center justify-center rounded-full ${isListening ? 'bg-tint' : 'bg-mutedSoft'}`}
				>
					<Icon name="mic" tone={isListening ? 'onTint' : 'muted'} size={48} />
				</View>
				<Text variant="title" className="text-center">
					{t(isListening ? 'voice.listening' : 'voice.preparing')}
				</Text>
			</View>
			<Card className="gap-1">
				{!transcript && (
					<Text tone="muted" className="text-center">
						{t('voice.examplesTitle')}
					</Text>
				)}
				{phrases.map((text) => (
					<Text key={text} variant="heading" className="text-center">
						{t('voice.quote', { text })}
					</Text>
				))}
			</Card>
			<Text variant="caption" tone="muted" className="text-center">
				{t('voice.privacy')}
			</Text>
			<Button label={t('voice.type')} variant="secondary" onPress={onSkip} />
		</SheetScreen>
	);
}
