import { Command } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { CommandError, ShopError } from '../errors';
import { addDataCommands } from './dataCommands';
import { addImportCommands } from './importCommands';
import { addOrderCommands } from './orderCommands';
import { addShopCommands } from './shopCommands';
import { addTillCommands } from './tillCommands';

const program = new Command('kids-store')
  .description(manifest.description)
  .version(manifest.version);

addShopCommands(program);
addDataCommands(program);
addOrderCommands(program);
addTillCommands(program);
addImportCommands(program);

/** A system error, such as a folder that cannot be written, already names its cause and its path. */
const speaksForItself = (error: unknown): error is Error =>
  error instanceof CommandError ||
  error instanceof ShopError ||
  (error instanceof Error && 'syscall' in error);

// Not awaited: chunks that are loaded later import this one, and would wait for it.
program.parseAsync().catch((error: unknown) => {
  console.error(speaksForItself(error) ? error.message : error);
  process.exit(1);
});
