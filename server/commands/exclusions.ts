import { readFile, stat } from 'node:fs/promises';
import { Command } from 'commander';
import { formatCount } from '@/helpers/format/money';
import { maxListAgeDays } from '@/types/verification';
import { before, systemClock } from '../platform/clock';
import { StartupError } from '../platform/problems';
import { withRealContext } from './realContext';

async function importList(file: string, options: { allowShorter?: boolean }): Promise<void> {
  const { fewestPlausibleRows, maxListBytes, replaceList, tooLargeList } =
    await import('../verification/exclusions/replaceList');
  const { screenDuePackets } = await import('../verification/exclusions/screening');
  const { size, mtime } = await stat(file);
  if (size > maxListBytes) throw new StartupError(tooLargeList);
  const modifiedAt = mtime.toISOString();
  if (modifiedAt <= before(systemClock.now(), { days: maxListAgeDays })) {
    throw new StartupError(
      `The file was last modified on ${modifiedAt.slice(0, 10)}, over ${maxListAgeDays} days ago, so it has missed an edition. Download UPDATED.csv again.`,
    );
  }
  const content = await readFile(file);
  await withRealContext(async (ctx) => {
    const rowCount = await replaceList(ctx, content, {
      modifiedAt,
      minRows: fewestPlausibleRows,
      allowsShorter: options.allowShorter,
    });
    await screenDuePackets(ctx);
    console.log(`Loaded ${formatCount(rowCount, 'row')}, and checked the packets against them.`);
  });
}

export const exclusionsCommand = new Command('exclusions').description(
  'manage the OIG exclusion list',
);

exclusionsCommand
  .command('import')
  .description('replace the list with a downloaded UPDATED.csv, whole or not at all')
  .argument('<file>', 'the full list, as CSV')
  .option(
    '--allow-shorter',
    'accept a file under 10,000 rows, or over 10% shorter than the current list',
  )
  .action(importList);
