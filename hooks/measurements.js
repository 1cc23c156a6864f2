import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';

import { useDependencies, useServices } from '@/context/DependenciesProvider';
import {
	getLatestMeasurement,
	getMeasurement,
	listMeasurementPage,
	listMeasurementsBetween,
} from '@/db/measurements';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getPeriodBounds, getPeriodOfDays } from '@/lib/period';
import { t } from '@/locales';

const resources = ['measurements'];

/** The first page renders below the charts, out of view, so it is small. */
const getPageSize = (cursor) => (cursor ? 100 : 8);
const flattenPages = ({ pages }) => pages.flat();

export function useMeasurement(id) {
	return useDatabaseQuery({
		queryKey: ['measurements', 'byId', id],
		resources,
		read: (db) => getMeasurement(db, id),
	});
}

/** Queries `{bp, glucose}`: the newest measurement of each kind, or `null`. */
export function useLatestMeasurements() {
	return useDatabaseQuery({
		queryKey: ['measurements', 'latest'],
		resources,
		read: async (db) => ({
			bp: await getLatestMeasurement(db, 'bp'),
			glucose: await getLatestMeasurement(db, 'glucose'),
		}),
	});
}

/** Queries `{kind, dayCount, period, measurements}`. The last result stays while the next loads. */
export function useMeasurementTrend(kind, dayCount, now) {
	const period = getPeriodOfDays(dayCount, now);
	const { startAt, endAt } = getPeriodBounds(period, now);
	return useDatabaseQuery({
		queryKey: ['measurements', 'trend', kind, startAt, endAt],
		resources,
		read: async (db) => ({
			kind,
			dayCount,
			period,
			measurements: await listMeasurementsBetween(db, kind, startAt, endAt),
		}),
		placeholderData: keepPreviousData,
	});
}

/** Queries the measurements of `kind` that are loaded so far, newest first. */
export function useMeasurementHistory(kind) {
	const { database } = useDependencies();
	return useInfiniteQuery({
		queryKey: ['measurements', 'history', kind],
		meta: { resources },
		initialPageParam: null,
		queryFn: ({ pageParam: cursor }) =>
			database.read((db) =>
				listMeasurementPage(db, kind, { cursor, pageSize: getPageSize(cursor) }),
			),
		getNextPageParam: (page, pages, cursor) =>
			page.length === getPageSize(cursor) ? page.at(-1) : null,
		select: flattenPages,
	});
}

export function useDeleteMeasurement() {
	const { measurements } = useServices();
	return useMutation({
		mutationFn: (id) => measurements.deleteMeasurement(id),
		onSuccess: () => Toast.show({ type: 'success', text1: t('measurements.deletion.success') }),
	});
}
