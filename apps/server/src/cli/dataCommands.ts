import type { Command } from 'commander';
import { DATA_FOLDERS } from './dataFolder';
import { withRemoteOptions, type RemoteFlags } from './remote';

const work = () => import('./dataWork');

export function addDataCommands(program: Command): void {
  withRemoteOptions(program.command('check'))
    .description('reconcile balances with the ledger, and reservations with open orders')
    .action(async (flags: RemoteFlags) => (await work()).check(flags));

  withRemoteOptions(program.command('backup <file>'))
    .description('write the whole shop to a new file, whether it is running or not')
    .action(async (file: string, flags: RemoteFlags) => (await work()).backup(file, flags));

  program
    .command('restore <file>')
    .description('fill a new data folder, or the empty database of DATABASE_URL, from a backup')
    .option('--data <dir>', 'the data folder', DATA_FOLDERS.serve)
    .action(async (file: string, { data }: { data: string }) => (await work()).restore(file, data));

  program
    .command('move')
    .description('move a stopped shop from its data folder to the empty database of DATABASE_URL')
    .option('--data <dir>', 'the data folder', DATA_FOLDERS.serve)
    .action(async ({ data }: { data: string }) => (await work()).move(data));
}
