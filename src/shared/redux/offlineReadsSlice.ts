import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// The audit log has one entry for a user's reads of a file within this time.
const READ_WINDOW_MS = 10 * 60_000;

/** A read of a health file that the audit log does not have yet. */
export interface OfflineRead {
  userId: string;
  clinicId: string;
  patientId: string;
  readAt: number;
}

const initialState: OfflineRead[] = [];

function isSameRead(first: OfflineRead, second: OfflineRead): boolean {
  return (
    first.userId === second.userId &&
    first.patientId === second.patientId &&
    Math.abs(first.readAt - second.readAt) < READ_WINDOW_MS
  );
}

/** The reads persist after a sign-out, so that they still reach the audit log. */
export const offlineReadsSlice = createSlice({
  name: 'offlineReads',
  initialState,
  reducers: {
    readQueued(reads, { payload }: PayloadAction<OfflineRead>) {
      if (!reads.some(read => isSameRead(read, payload))) {
        reads.push(payload);
      }
    },
    readDequeued: (reads, { payload }: PayloadAction<OfflineRead>) =>
      reads.filter(read => !isSameRead(read, payload)),
  },
});

export const { readQueued, readDequeued } = offlineReadsSlice.actions;
export const selectOfflineReads = offlineReadsSlice.selectSlice;
