import { closeCodes } from '@/types/socket';
import type { Context } from '../../platform/context';
import { isParty } from '../access';
import { entryFor, readEntries, type EntryRow } from '../entries';
import { signalChannel, type JobSignal, type Signal } from '../signals';
import { Bulletin, type ReadJobs } from './Bulletin';
import type { Connection } from './Connection';
import type { Connections } from './Connections';

const maxBatch = 200;

function deliverEntry(connection: Connection, row: EntryRow): void {
  const { actor } = connection;
  if (!isParty(actor) || (actor.role === 'facility' && !row.isShownToFacility)) return;
  const entry = entryFor(actor.role, row);
  if (entry.kind === 'message') connection.send({ type: 'message.new', message: entry });
  else if (connection.wantsAllFrames) connection.send({ type: 'step.new', step: entry });
}

function deliver(connection: Connection, signal: Signal, rows: Map<string, EntryRow>): void {
  if (signal.kind === 'entry') {
    const row = rows.get(signal.entryId);
    if (row) deliverEntry(connection, row);
  } else if (signal.kind === 'accessEnded') {
    const { sessionId } = connection.actor;
    if ((signal.sessionId ?? sessionId) === sessionId)
      void connection.close(closeCodes.accessEnded, 'Sign in to continue.');
  } else if (connection.wantsAllFrames)
    connection.send(
      signal.kind === 'refresh' ? { type: 'refresh', tags: signal.tags } : { type: signal.kind },
    );
}

/** Passes every process's signals on to this one's sockets, in order, with one read per batch. */
export async function startFanOut(
  ctx: Context,
  connections: Connections,
  readJobs: ReadJobs,
): Promise<void> {
  const waiting: Signal[] = [];
  let isDraining = false;

  // Clients cannot know what they missed, but they catch up whenever they connect.
  const startOver = (): void =>
    void connections.closeAll(closeCodes.tryAgain, 'Frames may have been missed. Connect again.');

  function onFailure(error: unknown): void {
    ctx.log.warn({ err: error }, 'Signals could not be passed on to sockets');
    startOver();
  }
  const bulletin = new Bulletin(connections, readJobs, onFailure);

  async function drain(): Promise<void> {
    isDraining = true;
    while (waiting.length > 0) {
      const batch = waiting.splice(0, maxBatch);
      const ids = batch.flatMap((signal) => (signal.kind === 'entry' ? signal.entryId : []));
      try {
        const rows = ids.length > 0 ? await readEntries(ctx, ids) : [];
        const byId = new Map(rows.map((row) => [row.id, row]));
        for (const signal of batch)
          for (const connection of connections.of(signal.to)) deliver(connection, signal, byId);
      } catch (error) {
        onFailure(error);
      }
    }
    isDraining = false;
  }

  function onPayload(payload: string): void {
    const signal = JSON.parse(payload) as Signal | JobSignal;
    if (signal.kind === 'job') return bulletin.addJob(signal);
    if (signal.kind === 'refresh') bulletin.addTags(signal.tags);
    if (!signal.to.some((id) => connections.countOf(id) > 0)) return;
    waiting.push(signal);
    if (!isDraining) void drain();
  }

  await ctx.database.driver.listen(signalChannel, onPayload, startOver);
}
