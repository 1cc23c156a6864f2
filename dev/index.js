// The development entry. Both targets use the emulators. A phone keeps its real adapters, and the
// browser preview gets stand-ins.
import '@expo/metro-runtime';

import { Platform } from 'react-native';

// `require`, because the phone's adapters load native modules as they are imported.
if (Platform.OS === 'web') {
	require('./startBrowserApp');
} else {
	require('./startPhoneApp');
}
