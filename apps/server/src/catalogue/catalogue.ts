import type {
  AppliedPromotion,
  Category,
  ProductCard,
  ProductQuery,
  Suggestion,
} from '@kids-store/core';
import type { Db } from '../db/database';
import type { Clock } from '../shop';
import { cardOf, pageJson } from './model/page';
import { ReadModel } from './model/readModel';
import { suggest } from './search/suggest';
import { Follower } from './sync/follower';

const POLL_MS = 400;

/** The in-process read model that lists and search are served from. */
export interface Catalogue {
  /**
   * Resolves once everything committed so far shows in reads. While the database cannot be reached
   * it resolves all the same, and reads keep to what was last known.
   */
  catchUp(): Promise<void>;
  /** When the next promotion starts or ends. */
  nextPriceChange(now: Date): Date | null;
  categories(): Category[];
  /** A `ProductPage`, as JSON. */
  page(query: ProductQuery): Buffer;
  /** In the order given, without the products that are not listed. */
  cardsOf(productIds: readonly string[]): ProductCard[];
  /** The running promotion that gives a variant its price. */
  promotionOf(variantId: string): AppliedPromotion | null;
  suggest(typed: string): Suggestion[];
  close(): Promise<void>;
}

export async function openCatalogue(db: Db, clock: Clock): Promise<Catalogue> {
  const model = new ReadModel();
  const follower = new Follower(db, clock, model);
  await follower.round();

  let failing = false;
  async function round() {
    try {
      await follower.round();
      failing = false;
    } catch (error) {
      if (!failing) console.warn(`The catalogue will catch up with the database later: ${error}`);
      failing = true;
    }
  }

  // A round under way may have begun before the caller's commit, so callers share the next one.
  let last = Promise.resolve();
  let next: Promise<void> | null = null;
  function catchUp() {
    return (next ??= last =
      last.then(() => {
        next = null;
        return round();
      }));
  }
  const timer = setInterval(catchUp, POLL_MS).unref();

  const current = () => model.pricedAt(clock.now());
  return {
    catchUp,
    nextPriceChange: (now) => model.pricedAt(now).promotions.nextChange(),
    categories: () => model.categories(),
    page: (query) => pageJson(current(), query),
    cardsOf(productIds) {
      const { byId } = current();
      return productIds.flatMap((id) => byId.get(id) ?? []).map((one) => cardOf(model, one));
    },
    promotionOf(variantId) {
      const best = current().promotions.bestFor(variantId);
      if (!best) return null;
      const { id, title, discountPercent, endsAt } = best;
      return { id, title, discountPercent, endsAt: endsAt.toISOString() };
    },
    suggest: (typed) => suggest(model, typed),
    async close() {
      clearInterval(timer);
      await last;
    },
  };
}
