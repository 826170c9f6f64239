import { Command } from 'commander';
import { rotateSecretKey } from '../platform/rotateKey';
import { readEnvironment, rotationEnvironment } from './environment';
import { withRealContext } from './realContext';

export const secretKeyCommand = new Command('secret-key').description('manage the secret key');

secretKeyCommand
  .command('rotate')
  .description('encrypt what is stored with NEW_SECRET_KEY in place of SECRET_KEY')
  .action(async () => {
    const { SECRET_KEY, NEW_SECRET_KEY } = readEnvironment(rotationEnvironment);
    await withRealContext((ctx) =>
      ctx.transaction(() => rotateSecretKey(ctx, SECRET_KEY, NEW_SECRET_KEY)),
    );
    console.log(
      'Done. Start the servers with the new key as SECRET_KEY. Earlier backups still need the old one.',
    );
  });
