import Constants from 'expo-constants';

import { consoleCrashReporter } from '@/dev/standIns/crashReporter';
import { createDeviceDependencies } from '@/device';
import { defineBackgroundTasks } from '@/device/backgroundTasks';
import { registerApp } from '@/registerApp';
import { createServices } from '@/services';
import { createEmulatorApi } from '@/test/helpers/emulatorApi';

// The emulators run on the computer that serves this bundle.
const [host] = Constants.expoConfig.hostUri.split(':');

const device = createDeviceDependencies();
const dependencies = {
	...device,
	api: createEmulatorApi({ database: device.database, host }),
	crashReporter: consoleCrashReporter,
};
const services = createServices(dependencies);

defineBackgroundTasks(services);
registerApp({ dependencies, services });
