import { readFile, stat } from 'node:fs/promises';
import { Command } from 'commander';
import { formatCount } from '@/helpers/format/money';
import { StartupError } from '../platform/problems';
import { withRealContext } from './realContext';

async function importList(file: string, options: { allowShorter?: boolean }): Promise<void> {
  const { fewestPlausibleRows, maxListBytes, replaceList, tooLargeList } =
    await import('../verification/exclusions/replaceList');
  const { screenDuePackets } = await import('../verification/exclusions/screening');
  if ((await stat(file)).size > maxListBytes) throw new StartupError(tooLargeList);
  const content = await readFile(file);
  await withRealContext(async (ctx) => {
    const rowCount = await replaceList(ctx, content, { allowsShorter: options.allowShorter });
    await screenDuePackets(ctx);
    console.log(`Loaded ${formatCount(rowCount, 'row')}, and checked the packets against them.`);
    if (rowCount < fewestPlausibleRows)
      console.error('Warning: the full list has over 80,000 rows. Is this a monthly supplement?');
  });
}

export const exclusionsCommand = new Command('exclusions').description(
  'manage the OIG exclusion list',
);

exclusionsCommand
  .command('import')
  .description('replace the list with a downloaded UPDATED.csv, whole or not at all')
  .argument('<file>', 'the full list, as CSV')
  .option('--allow-shorter', 'accept a file over 10% shorter than the current list')
  .action(importList);
