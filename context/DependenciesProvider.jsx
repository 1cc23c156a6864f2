import { createContext, use } from 'react';

const DependenciesContext = createContext(null);
const ServicesContext = createContext(null);

/** Gives the tree the adapters that the entry point created, and the services built on them. */
export default function DependenciesProvider({ dependencies, services, children }) {
	return (
		<DependenciesContext value={dependencies}>
			<ServicesContext value={services}>{children}</ServicesContext>
		</DependenciesContext>
	);
}

export const useDependencies = () => use(DependenciesContext);

export const useServices = () => use(ServicesContext);
