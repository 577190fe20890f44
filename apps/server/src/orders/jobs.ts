import { codeOf } from '../errors';
import type { Job } from '../jobs';
import { moveAsShop } from './moves';

/** Cancels orders that waited out their time. One that cannot be cancelled holds no other back. */
const cancelUncollected: Job = async (shop) => {
  const overdue = await shop.db
    .selectFrom('orders')
    .select('id')
    .where('collectBy', '<=', shop.clock.now())
    .orderBy('collectBy')
    .execute();
  const failures: unknown[] = [];
  for (const { id } of overdue) {
    await moveAsShop(shop, id, 'cancelled').catch((error: unknown) => {
      // It was handed over meanwhile, or another process cancelled it.
      if (codeOf(error) !== 'wrong_status') failures.push(error);
    });
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Overdue orders were not cancelled');
};

export const orderJobs: Job[] = [cancelUncollected];
