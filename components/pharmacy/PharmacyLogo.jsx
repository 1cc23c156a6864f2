import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import { PALETTES } from '@/constants/palettes';

/** Shows an icon until `logoUrl` loads. `expo-image` caches the logo on disk for offline use. */
export default function PharmacyLogo({ logoUrl }) {
	const [loadedUrl, setLoadedUrl] = useState(null);
	// Logos are drawn for a white background, which also covers the icon.
	const backgroundColor = loadedUrl === logoUrl ? PALETTES.light.card : 'transparent';

	return (
		<View
			aria-hidden
			className="h-[72px] w-[72px] items-center justify-center overflow-hidden rounded-2xl bg-tintSoft"
		>
			<Icon name="storefront" tone="tint" size={36} />
			{logoUrl ? (
				<Image
					testID="pharmacyLogo"
					source={{ uri: logoUrl }}
					contentFit="contain"
					style={[StyleSheet.absoluteFill, { backgroundColor }]}
					onLoad={() => setLoadedUrl(logoUrl)}
				/>
			) : null}
		</View>
	);
}
