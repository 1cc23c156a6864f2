import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useDependencies } from '@/context/DependenciesProvider';
import { isExpectedError } from '@/lib/errorMessages';

/**
 * Returns `submitForm`, which validates `form` and then awaits `onSubmit(values)`. A second tap
 * during a submission is ignored. An error that `onSubmit` throws is returned as `submitError`.
 */
export function useFormSubmission(form, onSubmit) {
	const { crashReporter } = useDependencies();
	const { isSubmitting } = useFormState({ control: form.control });
	const [submitError, setSubmitError] = useState(null);
	// `isSubmitting` changes one render later, which is too late for a double tap.
	const isLockedRef = useRef(false);

	async function submitForm() {
		if (isLockedRef.current) return;
		isLockedRef.current = true;
		setSubmitError(null);
		try {
			await form.handleSubmit((values) => onSubmit(values))();
		} catch (error) {
			if (!isExpectedError(error)) crashReporter.reportError(error);
			setSubmitError(error);
		}
		isLockedRef.current = false;
	}

	return { submitForm, isSubmitting, submitError };
}
