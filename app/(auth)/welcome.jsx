import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import brandMark from '@/assets/images/icon.png';
import DisclaimerCard from '@/components/account/DisclaimerCard';
import PrivacyNoticeButton from '@/components/privacy/PrivacyNoticeButton';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';

const BRAND_MARK_STYLE = { width: 80, height: 80, borderRadius: 20 };

export default function WelcomeScreen() {
	const { t } = useTranslation();
	const router = useRouter();

	return (
		<Screen hasHeader={false}>
			<View className="grow items-center justify-center gap-2 py-2">
				<Image source={brandMark} style={BRAND_MARK_STYLE} />
				<Text role="heading" variant="display">
					{t('common.appName')}
				</Text>
				<Text tone="muted" className="text-center">
					{t('auth.welcome.tagline')}
				</Text>
			</View>
			<DisclaimerCard />
			<Button label={t('auth.signUp.title')} onPress={() => router.navigate('/sign-up')} />
			<Button
				label={t('auth.signIn.title')}
				variant="secondary"
				onPress={() => router.navigate('/sign-in')}
			/>
			<PrivacyNoticeButton />
		</Screen>
	);
}
