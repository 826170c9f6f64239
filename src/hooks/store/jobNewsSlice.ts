import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { feedRoutes, type Job, type JobNews } from '@/types/feed';
import type { Failure } from '@/types/remote';
import { endpointName } from './api';

const maxJobs = 1000;

type News = Record<string, JobNews>;

function merge(known: News, arrived: JobNews[]): News {
  const merged = { ...known };
  for (const job of arrived) {
    // An edit leaves a new job new.
    const wasNew = merged[job.id]?.isNew && job.isNew !== undefined;
    merged[job.id] = wasNew ? { ...job, isNew: true } : job;
  }
  return Object.fromEntries(Object.entries(merged).slice(-maxJobs));
}

/** Only a difference is news, since news has an open job read again. */
function noteEnd(known: News, id: string, status: Job['status']): void {
  if (known[id]?.status !== status) known[id] = { id, status };
}

function idOfJobRead(meta: unknown): string | undefined {
  const { arg } = meta as {
    arg?: { endpointName?: string; originalArgs?: { params?: { id: string } } };
  };
  return arg?.endpointName === endpointName(feedRoutes.readJob)
    ? arg.originalArgs?.params?.id
    : undefined;
}

/** What has been heard of jobs since the socket opened, by id. Lists lay it over their cards. */
export const jobNewsSlice = createSlice({
  name: 'jobNews',
  initialState: {} as News,
  reducers: {
    jobsChanged: (known, { payload }: PayloadAction<JobNews[]>) => merge(known, payload),
    /** After a gap, what was heard may be older than what is fetched. */
    jobNewsMissed: (): News => ({}),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isFulfilled, (known, { meta, payload }) => {
        const id = idOfJobRead(meta);
        const status = id && (payload as Job).status;
        if (id && status && status !== 'open') noteEnd(known, id, status);
      })
      .addMatcher(isRejectedWithValue, (known, { meta, payload }) => {
        const id = idOfJobRead(meta);
        if (id && (payload as Failure).status === 404) noteEnd(known, id, 'closed');
      }),
});

export const { jobsChanged, jobNewsMissed } = jobNewsSlice.actions;
