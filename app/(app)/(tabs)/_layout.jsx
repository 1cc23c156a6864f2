import { useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import { usePalette } from '@/hooks/usePalette';

const TAB_BAR_HEIGHT = 62;

const TABS = [
	{ name: 'index', titleKey: 'common.tabs.today', icon: 'sunny' },
	{ name: 'measurements', titleKey: 'common.tabs.measurements', icon: 'heart' },
	{ name: 'medications', titleKey: 'common.tabs.medications', icon: 'medkit' },
	{ name: 'agenda', titleKey: 'common.tabs.agenda', icon: 'calendar' },
	{ name: 'pharmacy', titleKey: 'common.tabs.pharmacy', icon: 'storefront' },
];

/** Five labels share the width of the screen, so each grows only as far as it fits. */
function renderTabLabel({ color, children }) {
	return (
		<Text
			adjustsFontSizeToFit
			numberOfLines={1}
			maxFontSizeMultiplier={1.2}
			className="text-[13px] font-semibold"
			style={{ color }}
		>
			{children}
		</Text>
	);
}

export default function TabsLayout() {
	const { t } = useTranslation();
	const router = useRouter();
	const palette = usePalette();
	const insets = useSafeAreaInsets();

	return (
		<Tabs
			screenOptions={{
				headerShadowVisible: false,
				headerTitleAlign: 'left',
				headerTitleAllowFontScaling: false,
				headerTitleStyle: { fontSize: 30, fontWeight: '700' },
				headerRight: () => (
					<IconButton
						icon="person-circle-outline"
						size={36}
						label={t('common.tabs.profile')}
						className="mr-2"
						onPress={() => router.navigate('/profile')}
					/>
				),
				tabBarInactiveTintColor: palette.muted,
				tabBarLabel: renderTabLabel,
				tabBarLabelPosition: 'below-icon',
				tabBarStyle: { backgroundColor: palette.card, height: TAB_BAR_HEIGHT + insets.bottom },
			}}
		>
			{TABS.map(({ name, titleKey, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title: t(titleKey),
						tabBarAccessibilityLabel: t(titleKey),
						tabBarIcon: ({ focused }) => (
							<Icon
								name={focused ? icon : `${icon}-outline`}
								tone={focused ? 'tint' : 'muted'}
								size={26}
							/>
						),
					}}
				/>
			))}
		</Tabs>
	);
}
