import { useMutation } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';

import { useDependencies } from '@/context/DependenciesProvider';
import { isExpectedError } from '@/lib/errorMessages';

/**
 * Returns a mutation without the default error toast, for a screen that shows `error` itself.
 * `successMessage` is shown as a toast, which outlasts that screen.
 */
export function useRequestMutation(mutationFn, successMessage) {
	const { crashReporter } = useDependencies();
	return useMutation({
		mutationFn,
		onSuccess() {
			if (successMessage) Toast.show({ type: 'success', text1: successMessage });
		},
		onError(error) {
			if (!isExpectedError(error)) crashReporter.reportError(error);
		},
	});
}
