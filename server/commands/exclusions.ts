import { Command } from 'commander';

export const exclusionsCommand = new Command('exclusions');
