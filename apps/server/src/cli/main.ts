import { Command } from 'commander';
import { openCatalogue } from '../catalogue/catalogue';
import { openEmbedded } from '../db/embedded';
import { migrate } from '../db/migrate';
import { buildApp } from '../http/app';
import { readSettings } from '../settings';
import { systemClock as clock } from '../shop';
import { addImportCommands } from './importCommands';
import { addOrderCommands } from './orderCommands';
import { addTillCommands } from './tillCommands';

const program = new Command('kids-store');

program
  .command('demo')
  .option('--port <n>', 'port', '3000')
  .option('--data <dir>', 'data folder', '.data/demo')
  .action(async (flags: { port: string; data: string }) => {
    const { db } = await openEmbedded(flags.data);
    await migrate(db);
    const settings = readSettings('demo', process.env);
    const app = await buildApp({ db, clock, settings, catalogue: await openCatalogue(db, clock) });
    console.log(await app.listen({ port: Number(flags.port), host: '127.0.0.1' }));
  });

addOrderCommands(program);
addTillCommands(program);
addImportCommands(program);

await program.parseAsync();
