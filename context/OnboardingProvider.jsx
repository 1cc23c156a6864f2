import { createContext, use, useState } from 'react';

const OnboardingContext = createContext(null);

/** Holds the answers of the finished onboarding steps until the last step saves them. */
export default function OnboardingProvider({ children }) {
	const [identity, setIdentity] = useState(null);
	const [hasAcceptedTerms, setHasAcceptedTerms] = useState(false);

	return (
		<OnboardingContext value={{ identity, setIdentity, hasAcceptedTerms, setHasAcceptedTerms }}>
			{children}
		</OnboardingContext>
	);
}

export const useOnboarding = () => use(OnboardingContext);
