import mitt from 'mitt';

import { createAppointmentService } from '@/services/appointments';
import { createDataExportService } from '@/services/dataExport';
import { createDoseService } from '@/services/doses';
import { createMeasurementService } from '@/services/measurements';
import { createMedicationService } from '@/services/medications';
import { createPharmacyService } from '@/services/pharmacy';
import { createReminderService } from '@/services/reminders';
import { createReportService } from '@/services/reports';
import { createSessionService } from '@/services/session';
import { createSyncService } from '@/services/sync';

/** Builds every service on the adapters in `dependencies`. Nothing runs until `start`. */
export function createServices(dependencies) {
	const events = mitt();
	const shared = { ...dependencies, events };

	const doses = createDoseService(shared);
	const reminders = createReminderService({ ...shared, doses });
	const sync = createSyncService({ ...shared, doses });
	const session = createSessionService({ ...shared, sync });
	const pharmacy = createPharmacyService({ ...shared, session, sync });
	const backgroundServices = [session, reminders, sync, pharmacy];

	return {
		events,
		doses,
		reminders,
		sync,
		session,
		pharmacy,
		medications: createMedicationService(shared),
		measurements: createMeasurementService(shared),
		appointments: createAppointmentService(shared),
		reports: createReportService(shared),
		dataExport: createDataExportService(shared),
		start: () => backgroundServices.forEach((service) => service.start()),
		stop: () => Promise.all(backgroundServices.map((service) => service.stop())),
	};
}
