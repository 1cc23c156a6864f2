import { createContext, use, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import ConfirmationPrompt from '@/components/ui/ConfirmationPrompt';

const ConfirmationContext = createContext(null);

export default function ConfirmationProvider({ children }) {
	const [request, setRequest] = useState(null);

	const requestConfirmation = useCallback((options) => {
		Keyboard.dismiss();
		return new Promise((resolve) => setRequest({ options, resolve }));
	}, []);

	function resolveRequest(isConfirmed) {
		setRequest(null);
		request.resolve(isConfirmed);
	}

	return (
		<ConfirmationContext value={requestConfirmation}>
			<View collapsable={false} aria-hidden={request !== null} className="flex-1">
				{children}
			</View>
			{request && <ConfirmationPrompt {...request.options} onResolve={resolveRequest} />}
		</ConfirmationContext>
	);
}

/**
 * Returns `requestConfirmation({title, message, confirmLabel, cancelLabel?, isDestructive?})`,
 * which resolves to whether the patient confirmed.
 */
export const useConfirmation = () => use(ConfirmationContext);
