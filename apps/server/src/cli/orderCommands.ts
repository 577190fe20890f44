import { DELIVERY_METHODS, nextStatus, ORDER_STATUSES, type Order } from '@kids-store/core';
import { searchOrders, setOrderStatus } from '@kids-store/core/back-office/orders';
import { Option, type Command } from 'commander';
import type * as z from 'zod';
import { CommandError } from '../errors';
import { connect, withRemoteOptions, type Remote, type RemoteFlags } from './remote';

type ListFlags = RemoteFlags & z.input<typeof searchOrders.query>;

/** Shoppers type their own addresses, and a terminal would obey control characters in them. */
const printable = (text: string) => text.replace(/[\p{Cc}\p{Cf}]+/gu, ' ');

function destinationOf({ store, address }: Order): string {
  const parts = store ? [store.city, store.name] : [address?.city, address?.street, address?.house];
  return printable(parts.filter(Boolean).join(', '));
}

function tableOf(orders: Order[]): string {
  const heading = ['Number', 'Status', 'Method', 'Expected', 'Total', 'To'];
  const rows = orders.map((order) => [
    order.number,
    order.status,
    order.deliveryMethod,
    order.expectedOn,
    order.total.toFixed(2),
    destinationOf(order),
  ]);
  const widths = heading.map((title, i) =>
    Math.max(title.length, ...rows.map((row) => row[i]?.length ?? 0))
  );
  const laidOut = (row: string[]) => row.map((cell, i) => cell.padEnd(widths[i] ?? 0)).join('  ');
  return [heading, ...rows].map((row) => laidOut(row).trimEnd()).join('\n');
}

async function list(flags: ListFlags) {
  const { status, deliveryMethod, storeId, from, to, page } = flags;
  const query = { status, deliveryMethod, storeId, from, to, page };
  const found = await (await connect(flags)).call(searchOrders, { query });
  if (found.items.length > 0) console.log(`${tableOf(found.items)}\n`);
  console.log(`Page ${found.page}: ${found.items.length} of ${found.total} orders`);
}

async function orderNumbered(shop: Remote, typed: string): Promise<Order> {
  const number = typed.replace(/[\s#№]/g, '');
  const [order] = (await shop.call(searchOrders, { query: { number } })).items;
  if (!order) throw new CommandError(`There is no order ${number}.`);
  return order;
}

async function moveTo(shop: Remote, order: Order, status: Order['status']): Promise<Order> {
  const moved = await shop.call(setOrderStatus, { params: { id: order.id }, body: { status } });
  console.log(`Order ${order.number}: ${order.status} → ${moved.status}`);
  return moved;
}

async function advance(number: string, flags: RemoteFlags & { toEnd?: boolean }) {
  const shop = await connect(flags);
  let order = await orderNumbered(shop, number);
  do {
    const next = nextStatus(order.deliveryMethod, order.status);
    if (!next) throw new CommandError(`Order ${order.number} is already ${order.status}.`);
    order = await moveTo(shop, order, next);
  } while (flags.toEnd && order.status !== 'delivered');
}

async function cancel(number: string, flags: RemoteFlags) {
  const shop = await connect(flags);
  await moveTo(shop, await orderNumbered(shop, number), 'cancelled');
}

export function addOrderCommands(program: Command): void {
  const order = program.command('order').description("list a running shop's orders and move them");

  withRemoteOptions(order.command('list'))
    .description('list orders, newest first')
    .addOption(new Option('--status <status...>', 'in these states').choices(ORDER_STATUSES))
    .addOption(new Option('--delivery-method <method>', 'by this method').choices(DELIVERY_METHODS))
    .option('--store-id <id>', 'for this store or pick-up point')
    .option('--from <day>', 'placed on or after this day, such as 2027-03-08')
    .option('--to <day>', 'placed on or before this day')
    .option('--page <n>', 'the page to show')
    .action(list);

  withRemoteOptions(order.command('advance <number>'))
    .description('move an order to its next state')
    .option('--to-end', 'go on until it is delivered')
    .action(advance);

  withRemoteOptions(order.command('cancel <number>'))
    .description('cancel an order, refunding its points and returning its stock')
    .action(cancel);
}
