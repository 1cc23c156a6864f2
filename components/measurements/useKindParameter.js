import { useLocalSearchParams } from 'expo-router';

import { MEASUREMENT_KINDS } from '@/constants/records';

/** Returns the route's `kind` parameter, or `bp` when it is missing or invalid. */
export function useKindParameter() {
	const { kind } = useLocalSearchParams();
	return MEASUREMENT_KINDS.includes(kind) ? kind : 'bp';
}
