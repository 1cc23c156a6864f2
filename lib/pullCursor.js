// Server timestamps do not promise commit order, so a write can become visible behind the cursor.
// The last overlap period is therefore read a second time, once all its writes have committed.
import { MINUTE_MS } from '@/constants/time';

export const PULL_OVERLAP_MS = MINUTE_MS;

/** Returns the position just before every document at `instant` (epoch milliseconds). */
export const getPositionAt = (instant) => ({ microseconds: instant * 1000, id: null });

export const INITIAL_CURSOR = {
	/** The last document read, in the order `(syncedAt, id)`. */
	position: getPositionAt(0),
	/** The pending second read: where it starts, and the phone's time when the cursor last moved. */
	overlap: null,
	/** The end of the latest second read. Documents up to it need no other. */
	settledMicroseconds: 0,
};

/** Returns the cursor from which a pull at `now` starts: `cursor`, or its overlap when that is due. */
export function getStartCursor(cursor, now) {
	const { position, overlap } = cursor;
	// The absolute value keeps a clock that was set back from postponing the overlap.
	if (!overlap || Math.abs(now.getTime() - overlap.movedAt) < PULL_OVERLAP_MS) return cursor;
	return {
		position: { microseconds: overlap.startMicroseconds, id: null },
		overlap: null,
		settledMicroseconds: position.microseconds,
	};
}

/** Returns the cursor of a pull that began at `startCursor` and has reached `position` at `now`. */
export function advanceCursor(startCursor, position, now) {
	if (position.microseconds <= startCursor.settledMicroseconds) return { ...startCursor, position };
	const startMicroseconds =
		startCursor.overlap?.startMicroseconds ?? position.microseconds - PULL_OVERLAP_MS * 1000;
	return { ...startCursor, position, overlap: { startMicroseconds, movedAt: now.getTime() } };
}
