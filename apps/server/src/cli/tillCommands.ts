import {
  endSession,
  getBonusCard,
  getProduct,
  listProducts,
  listStores,
  signInWithGoogle,
} from '@kids-store/core';
import { createTill, recordSale, rotateQrKey, voidSale } from '@kids-store/core/back-office/tills';
import type { Command } from 'commander';
import { randomUUID } from 'node:crypto';
import { codeOf, CommandError } from '../errors';
import { connect, withRemoteOptions, type Remote, type RemoteFlags } from './remote';

type SaleFlags = RemoteFlags & Partial<Record<'qr' | 'sku' | 'spend' | 'tillToken', string>>;

async function demoShopperCode(shop: Remote): Promise<string> {
  const { sessionToken, refreshToken } = await shop
    .call(signInWithGoogle, { body: { idToken: 'demo' } })
    .catch((error: unknown) => {
      throw codeOf(error) === 'unauthorised'
        ? new CommandError('Outside the demo, give --qr.')
        : error;
    });
  const { qr } = await shop.call(getBonusCard, {}, sessionToken);
  await shop.call(endSession, { body: { refreshToken } });
  return qr;
}

async function newTillToken(shop: Remote): Promise<string> {
  const store = (await shop.call(listStores, { query: { kind: 'store' } })).items[0];
  if (!store) throw new CommandError('The shop has no store to put a till in.');
  return (await shop.call(createTill, { body: { storeId: store.id, name: 'Command line' } })).token;
}

async function popularSku(shop: Remote): Promise<string> {
  const [card] = (await shop.call(listProducts, { query: {} })).items;
  const product = card && (await shop.call(getProduct, { params: { id: card.id } }));
  const sku = product?.variants[0]?.sku;
  if (!sku) throw new CommandError('The catalogue is empty: give --sku.');
  return sku;
}

async function sell(roubles: string, flags: SaleFlags) {
  const shop = await connect(flags);
  const body = {
    receiptId: randomUUID().slice(0, 8),
    qr: flags.qr ?? (await demoShopperCode(shop)),
    lines: [
      {
        sku: flags.sku ?? (await popularSku(shop)),
        price: Number(roubles.replace(',', '.')),
        qty: 1,
      },
    ],
    bonusSpent: Number(flags.spend ?? 0),
  };
  const token = flags.tillToken ?? (await newTillToken(shop));
  const { bonusSpent, bonusEarned, balance } = await shop.call(recordSale, { body }, token);
  console.log(
    `Receipt ${body.receiptId}: spent ${bonusSpent}, earned ${bonusEarned}, balance ${balance}`
  );
  if (!flags.tillToken)
    console.log(`To undo: kids-store till void ${body.receiptId} --till-token=${token}`);
}

export function addTillCommands(program: Command): void {
  const till = program.command('till').description("act as a running shop's till");

  withRemoteOptions(till.command('sell'))
    .description('ring up a sale on a bonus card')
    .argument('[roubles]', 'the price', '1000')
    .option('--spend <points>', 'points to spend')
    .option('--qr <text>', "the scanned code (default: the demo shopper's)")
    .option('--sku <sku>', 'the item (default: the most popular)')
    .option('--till-token <token>', 'the till (default: a new one in the first store)')
    .action(sell);

  withRemoteOptions(till.command('void <receipt>'))
    .description('undo a sale')
    .requiredOption('--till-token <token>', 'the till that made it')
    .action(async (receiptId: string, flags: RemoteFlags & { tillToken: string }) => {
      const shop = await connect(flags);
      const { balance } = await shop.call(voidSale, { params: { receiptId } }, flags.tillToken);
      console.log(`Receipt ${receiptId} is void, balance ${balance}`);
    });

  withRemoteOptions(till.command('rotate-key'))
    .description('sign card codes with a new key')
    .action(async (flags: RemoteFlags) => {
      await (await connect(flags)).call(rotateQrKey, {});
      console.log('The key is new. Codes already issued last until they expire.');
    });
}
