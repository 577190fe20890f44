import { SECTIONS } from '@kids-store/core';
import {
  exportCatalogue,
  importCatalogue,
  importReport,
  type ImportOptions,
} from '@kids-store/core/back-office/import';
import { Option, type Command } from 'commander';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { CommandError, ShopError } from '../errors';
import { inMegabytes, LIMITS } from '../import/limits';
import { attachPictures, picturesIn } from './importPictures';
import { noteLines, summaryOf } from './importSummary';
import { connect, withRemoteOptions, type Remote, type RemoteFlags } from './remote';

type ImportFlags = RemoteFlags & ImportOptions & { pictures?: string };

const refusal = importReport.pick({ errors: true, errorCount: true });

async function upload(shop: Remote, file: string, query: ImportOptions) {
  if ((await stat(file)).size > LIMITS.fileBytes) {
    throw new CommandError(`${file} is larger than ${inMegabytes(LIMITS.fileBytes)}. Split it.`);
  }
  const body = await readFile(file);
  process.stderr.write(`Loading ${file} `);
  const timer = setInterval(() => process.stderr.write('.'), 1000);
  try {
    return await shop.call(importCatalogue, { query, body });
  } catch (error) {
    const faults = error instanceof ShopError && refusal.safeParse(error.details).data;
    if (!faults) throw error;
    const lines = noteLines('Errors', faults.errors, faults.errorCount);
    throw new CommandError(['Nothing was loaded.', ...lines].join('\n'));
  } finally {
    clearInterval(timer);
    process.stderr.write('\n');
  }
}

async function runImport(file: string | undefined, flags: ImportFlags) {
  const { dryRun, skipBad, section, category, column } = flags;
  if (!file && !flags.pictures) throw new CommandError('Name a file, or a folder with --pictures.');
  const pictures = flags.pictures ? await picturesIn(flags.pictures) : undefined;
  const shop = await connect(flags);
  if (file) {
    const report = await upload(shop, file, { dryRun, skipBad, section, category, column });
    console.log(summaryOf(report, dryRun));
  }
  if (pictures && !dryRun) await attachPictures(shop, pictures);
}

export function addImportCommands(program: Command): void {
  withRemoteOptions(program.command('import [file]'))
    .description('load goods, prices or stock from a CSV, XLSX or YML file into a running shop')
    .option('--dry-run', 'report what would change, and change nothing')
    .option('--skip-bad', 'load the good rows of a file that has bad ones')
    .addOption(
      new Option('--section <name>', 'the section of rows that name none').choices(SECTIONS)
    )
    .option('--category <name>', 'the category of new items that name none')
    .option(
      '--column <field:header>',
      'read a column as a field (repeatable)',
      (choice, earlier: string[] = []) => [...earlier, choice]
    )
    .option('--pictures <dir>', 'attach the pictures SKU.jpg, SKU_2.jpg and so on from a folder')
    .action(runImport);

  withRemoteOptions(program.command('export <file>'))
    .description("save a running shop's catalogue as a CSV file")
    .action(async (file: string, flags: RemoteFlags) => {
      const shop = await connect(flags);
      await writeFile(file, await shop.download(exportCatalogue));
      console.log(`The catalogue is in ${file}`);
    });
}
