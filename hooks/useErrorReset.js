import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

/**
 * Clears every error of `form` when any value changes, because editing one field can fix the error
 * of another. The form must have `reValidateMode: 'onSubmit'`.
 */
export function useErrorReset({ control, clearErrors }) {
	const serializedValues = JSON.stringify(useWatch({ control }));
	useEffect(() => {
		clearErrors();
	}, [clearErrors, serializedValues]);
}
