import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import MeasurementHistory from '@/components/measurements/MeasurementHistory';
import { useKindParameter } from '@/components/measurements/useKindParameter';
import { useServices } from '@/context/DependenciesProvider';

export default function MeasurementsTab() {
	const navigation = useNavigation();
	const { events } = useServices();
	const kind = useKindParameter();

	// A spoken measurement can be of the other kind, and must be in view once it is saved.
	useEffect(() => {
		const showKind = (measurement) => navigation.setParams({ kind: measurement.kind });
		events.on('measurementCreated', showKind);
		return () => events.off('measurementCreated', showKind);
	}, [events, navigation]);

	return (
		<MeasurementHistory
			kind={kind}
			onKindChange={(newKind) => navigation.setParams({ kind: newKind })}
		/>
	);
}
