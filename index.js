import { createApi } from '@/api';
import { createDeviceDependencies } from '@/device';
import { defineBackgroundTasks } from '@/device/backgroundTasks';
import { readProductionConfig } from '@/device/config';
import { createCrashReporter } from '@/device/crashReporter';
import { registerApp } from '@/registerApp';
import { createServices } from '@/services';

const { firebaseConfig, sentryConfig } = readProductionConfig();
const crashReporter = createCrashReporter(sentryConfig);

const device = createDeviceDependencies();
const api = createApi({ firebaseConfig, database: device.database });
const dependencies = { ...device, api, crashReporter };
const services = createServices(dependencies);

defineBackgroundTasks(services);
registerApp({ dependencies, services });
