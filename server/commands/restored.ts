import { Command } from 'commander';
import { recordRestore } from '../billing/restores';
import { withRealContext } from './realContext';

export const restoredCommand = new Command('restored')
  .description('say that the database was put back from a snapshot, which it cannot tell by itself')
  .action(async () => {
    await withRealContext((ctx) => ctx.transaction(() => recordRestore(ctx)));
    console.log('Noted. No bank file is made until an operator has finished the check in Bank.');
  });
