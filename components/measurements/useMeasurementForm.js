import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useDependencies } from '@/context/DependenciesProvider';
import { useErrorReset } from '@/hooks/useErrorReset';
import { createMeasurementSchema, toMeasurementFormValues } from '@/schemas/measurement';

/** Creates the form of `measurement`. Without a `measuredAt`, its time is when the form opens. */
export function useMeasurementForm(measurement) {
	const { clock } = useDependencies();
	const [initial] = useState(() => ({ measuredAt: clock.getNow().getTime(), ...measurement }));
	const form = useForm({
		resolver: zodResolver(createMeasurementSchema(clock, initial.measuredAt)),
		defaultValues: toMeasurementFormValues(initial, clock.getNow()),
		// Validating each keystroke would treat the "1" of "130" as an emergency.
		reValidateMode: 'onSubmit',
	});
	useErrorReset(form);
	return form;
}
