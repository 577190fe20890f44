import { addAll, clearBit, hasBit, noBits, setBit, type Bits } from './bits';

const LONGEST_LIST = 128;

/** A lasting set of slots: a list while it is small, as most are, and then a bitset. */
export class SlotSet {
  size = 0;
  private list: number[] = [];
  private bits: Bits | null = null;

  has(slot: number): boolean {
    if (!this.bits) return this.list.includes(slot);
    return slot >> 5 < this.bits.length && hasBit(this.bits, slot);
  }

  add(slot: number): void {
    if (this.has(slot)) return;
    this.size++;
    if (this.bits || this.size > LONGEST_LIST) setBit(this.bitsUpTo(slot), slot);
    // A first push would reserve room for seventeen.
    else if (this.size === 1) this.list = [slot];
    else this.list.push(slot);
  }

  delete(slot: number): void {
    if (!this.has(slot)) return;
    this.size--;
    if (this.bits) clearBit(this.bits, slot);
    else this.list.splice(this.list.indexOf(slot), 1);
  }

  toggle(slot: number, member: boolean): void {
    if (member) this.add(slot);
    else this.delete(slot);
  }

  addTo(target: Bits): Bits {
    if (this.bits) return addAll(target, this.bits);
    for (const slot of this.list) setBit(target, slot);
    return target;
  }

  private bitsUpTo(slot: number): Bits {
    if (this.bits && slot >> 5 < this.bits.length) return this.bits;
    const words = (Math.max(slot, ...this.list) >> 5) + 1;
    this.bits = this.addTo(new Int32Array(Math.ceil(words * 1.25)));
    this.list = [];
    return this.bits;
  }
}

/** The union of `sets`, in working memory with room for `slots`. */
export function unionOf(sets: Iterable<SlotSet | undefined>, slots: number): Bits {
  const bits = noBits(slots);
  for (const set of sets) set?.addTo(bits);
  return bits;
}

/** Hands out slots, and reuses those given back. */
export class Slots {
  /** One above the highest slot ever handed out. */
  count = 0;
  private readonly free: number[] = [];

  take(): number {
    return this.free.pop() ?? this.count++;
  }

  giveBack(slot: number): void {
    this.free.push(slot);
  }
}

/** A whole number for each slot, at half the memory of an array, so more of it stays in cache. */
export class Column {
  values = new Int32Array(0);

  set(slot: number, value: number): void {
    if (slot >= this.values.length) {
      const longer = new Int32Array(Math.ceil((slot + 64) * 1.5));
      longer.set(this.values);
      this.values = longer;
    }
    this.values[slot] = value;
  }
}
