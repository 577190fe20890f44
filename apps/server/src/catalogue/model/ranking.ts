import type { Sort } from '@kids-store/core';
import { copyOf, isEmpty, keepOnly, leaveOut, scratch, slotsOf, type Bits } from './bits';
import type { ListedProduct, ReadModel } from './readModel';

/** Products rise by `sign * keys[slot]`, and then by id, so that every process pages alike. */
interface Order {
  keys: ArrayLike<number>;
  sign: 1 | -1;
}

export function orderOf(model: ReadModel, sort: Sort, prices: ArrayLike<number>): Order {
  if (sort === 'popularity') return { keys: model.popularity.values, sign: -1 };
  if (sort === 'newest') return { keys: model.createdAt, sign: -1 };
  return { keys: prices, sign: sort === 'priceAsc' ? 1 : -1 };
}

/** The first so many products in an order, as a binary heap with the last of them on top. */
class Leaders {
  constructor(
    private readonly model: ReadModel,
    private readonly order: Order,
    private readonly heap: Int32Array,
    private size = heap.length
  ) {
    for (let at = (size >> 1) - 1; at >= 0; at--) this.sink(heap[at] ?? 0, at);
  }

  offerAll(slots: Int32Array, from: number): void {
    const { heap } = this;
    const { keys, sign } = this.order;
    let worst = sign * (keys[heap[0] ?? 0] ?? 0);
    for (let i = from; i < slots.length; i++) {
      const slot = slots[i] ?? 0;
      if (sign * (keys[slot] ?? 0) > worst || !this.follows(heap[0] ?? 0, slot)) continue;
      this.sink(slot, 0);
      worst = sign * (keys[heap[0] ?? 0] ?? 0);
    }
  }

  takeLast(): number {
    const last = this.heap[0] ?? 0;
    this.sink(this.heap[--this.size] ?? 0, 0);
    return last;
  }

  private follows(a: number, b: number): boolean {
    const { keys, sign } = this.order;
    const { products } = this.model;
    const idRank = this.model.idRank.values;
    const lead = sign * ((keys[a] ?? 0) - (keys[b] ?? 0)) || (idRank[a] ?? 0) - (idRank[b] ?? 0);
    return lead === 0 ? (products[a]?.id ?? '') > (products[b]?.id ?? '') : lead > 0;
  }

  private sink(slot: number, from: number) {
    const { heap, size } = this;
    let at = from;
    for (let child = 2 * at + 1; child < size; child = 2 * at + 1) {
      if (child + 1 < size && this.follows(heap[child + 1] ?? 0, heap[child] ?? 0)) child++;
      if (!this.follows(heap[child] ?? 0, slot)) break;
      heap[at] = heap[child] ?? 0;
      at = child;
    }
    heap[at] = slot;
  }
}

/** Places `from` up to `to` in the order of `slots`, found without sorting the rest. */
export function ranked(
  model: ReadModel,
  order: Order,
  slots: Int32Array,
  from: number,
  to: number
): ListedProduct[] {
  const size = Math.min(to, slots.length);
  if (size <= from) return [];
  const heap = scratch(size);
  heap.set(slots.subarray(0, size));
  const leaders = new Leaders(model, order, heap);
  leaders.offerAll(slots, size);
  const found: ListedProduct[] = [];
  for (let place = size; place > from; place--) {
    const product = model.products[leaders.takeLast()];
    if (product) found.push(product);
  }
  return found.reverse();
}

/** The same for a search's best matches: tier by tier, and by popularity within each. */
export function rankedByTier(
  model: ReadModel,
  tiers: Bits[],
  matched: Bits,
  from: number,
  to: number
): ListedProduct[] {
  const order = orderOf(model, 'popularity', model.lowestPrice.values);
  const left = copyOf(matched);
  const found: ListedProduct[] = [];
  let passed = 0;
  for (const tier of tiers) {
    const slots = slotsOf(keepOnly(copyOf(left), tier));
    found.push(...ranked(model, order, slots, Math.max(0, from - passed), to - passed));
    passed += slots.length;
    if (passed >= to || isEmpty(leaveOut(left, tier))) break;
  }
  return found;
}
