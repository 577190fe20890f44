import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Mode } from '../settings';
import { DATA_FOLDERS } from './dataFolder';
import type { Seed, ShopFlags } from './runShop';

const wholeUpTo = (max: number) => (typed: string) => {
  if (/^\d+$/.test(typed) && Number(typed) <= max) return Number(typed);
  throw new InvalidArgumentError(`It must be a whole number from 0 to ${max}.`);
};

const systemLanguage = () =>
  /^ru\b/.test(Intl.DateTimeFormat().resolvedOptions().locale) ? 'ru' : 'en';

async function run(flags: ShopFlags, demo?: Seed) {
  const { runShop } = await import('./runShop');
  await runShop(flags, demo);
}

export function addShopCommands(program: Command): void {
  const shopCommand = (mode: Mode, description: string) =>
    program
      .command(mode)
      .description(description)
      .option('--port <n>', 'the port; 0 takes a free one', wholeUpTo(65_535), 3000)
      .option('--host <address>', 'the address to listen on', '127.0.0.1')
      .option('--data <dir>', 'the data folder', DATA_FOLDERS[mode]);

  shopCommand('demo', 'run a demo shop, with a stand-in for sign-in')
    .option('--products <n>', 'how many products a new database gets', wholeUpTo(1_000_000), 6000)
    .addOption(
      new Option('--lang <language>', 'the language of a new catalogue')
        .choices(['en', 'ru'])
        .default(systemLanguage(), "the system's")
    )
    .action(({ products, lang, ...flags }: ShopFlags & Seed) => run(flags, { products, lang }));

  shopCommand('serve', 'run the real shop').action((flags: ShopFlags) => run(flags));
}
