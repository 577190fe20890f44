/** A set of slots, one bit each. Products and variants are numbered by slot. */
export type Bits = Int32Array;

let arena = new Int32Array(0);
let used = 0;

/** Reads are synchronous, so each begins by taking back the working memory of the one before. */
export function releaseScratch(): void {
  used = 0;
}

/** Working memory with anything in it, valid until `releaseScratch`. */
export function scratch(length: number): Int32Array {
  if (used + length > arena.length) {
    arena = new Int32Array(2 * (arena.length + length));
    used = 0;
  }
  return arena.subarray(used, (used += length));
}

export const noBits = (slots: number): Bits => scratch((slots + 31) >> 5).fill(0);

export function copyOf(bits: Bits): Bits {
  const copy = scratch(bits.length);
  copy.set(bits);
  return copy;
}

export const hasBit = (bits: Bits, slot: number): boolean =>
  ((bits[slot >> 5] ?? 0) & (1 << slot)) !== 0;

export function setBit(bits: Bits, slot: number): void {
  bits[slot >> 5] = (bits[slot >> 5] ?? 0) | (1 << slot);
}

export function clearBit(bits: Bits, slot: number): void {
  bits[slot >> 5] = (bits[slot >> 5] ?? 0) & ~(1 << slot);
}

// These three change `target` and return it.

export function keepOnly(target: Bits, other: Bits): Bits {
  for (let i = 0; i < target.length; i++) target[i] = (target[i] ?? 0) & (other[i] ?? 0);
  return target;
}

export function leaveOut(target: Bits, other: Bits): Bits {
  for (let i = 0; i < target.length; i++) target[i] = (target[i] ?? 0) & ~(other[i] ?? 0);
  return target;
}

export function addAll(target: Bits, other: Bits): Bits {
  const length = Math.min(target.length, other.length);
  for (let i = 0; i < length; i++) target[i] = (target[i] ?? 0) | (other[i] ?? 0);
  return target;
}

export function isEmpty(bits: Bits): boolean {
  for (let i = 0; i < bits.length; i++) if (bits[i] !== 0) return false;
  return true;
}

/** The slots in a set, in rising order. */
export function slotsOf(bits: Bits): Int32Array {
  const room = scratch(bits.length << 5);
  let count = 0;
  for (let i = 0; i < bits.length; i++) {
    for (let word = bits[i] ?? 0; word !== 0; word &= word - 1) {
      room[count++] = (i << 5) + 31 - Math.clz32(word & -word);
    }
  }
  used -= room.length - count;
  return room.subarray(0, count);
}
