import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/problems';
import type { Reseal } from '../../platform/rotateKey';
import { unseal } from '../../platform/sealing';
import { entriesWrittenIn, type WrittenEntry } from '../nacha/writeBankFile';
import { bankFiles } from '../payoutTables';

export const contentLabel = (fileId: string): string => `bank file ${fileId}`;

const { sealedContent } = bankFiles;

export async function readContent(ctx: Context, id: string): Promise<string> {
  const rows = await ctx.db.select({ sealedContent }).from(bankFiles).where(eq(bankFiles.id, id));
  return unseal(ctx, contentLabel(id), found(rows, 'bank file').sealedContent);
}

export async function resealBankFiles(ctx: Context, reseal: Reseal): Promise<void> {
  for (const { id } of await ctx.db.select({ id: bankFiles.id }).from(bankFiles)) {
    const isIt = eq(bankFiles.id, id);
    const file = found(
      await ctx.db.select({ sealedContent }).from(bankFiles).where(isIt),
      'bank file',
    );
    await ctx.db
      .update(bankFiles)
      .set({ sealedContent: reseal(contentLabel(id), file.sealedContent) })
      .where(isIt);
  }
}

export type EntryReader = (deposit: { fileId: string; trace: string }) => Promise<WrittenEntry>;

/** Looks deposits up in their files, and opens each file once. */
export function entryReader(ctx: Context): EntryReader {
  const opened = new Map<string, Map<string, WrittenEntry>>();
  return async ({ fileId, trace }) => {
    if (!opened.has(fileId)) opened.set(fileId, entriesWrittenIn(await readContent(ctx, fileId)));
    const entry = opened.get(fileId)?.get(trace);
    if (!entry) throw new Error(`Bank file ${fileId} lacks its deposit ${trace}.`);
    return entry;
  };
}
