import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { View } from 'react-native';

// Screens wait for the emulators, which are slow on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('react-native-keyboard-controller', () =>
	jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest has no layout engine. Lists and menus need a size before they render anything.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
	...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
	measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
View.prototype.measure = (callback) => callback(0, 0, 48, 48, 0, 0);

// SQLite and the emulators update the screens at times that no `act` call can enclose.
const logError = console.error;
console.error = (message, ...details) => {
	if (!String(message).includes('not wrapped in act(')) logError(message, ...details);
};
