import { entryOf } from '../../maps';
import { scratch, type Bits } from './bits';
import { encoded } from './json';
import { Column, SlotSet } from './slotSet';

interface Value {
  code: number;
  text: string;
  /** Its entry in a reply, up to the count. */
  opening: string;
  groups: Group[];
}

/** The products that have the same values. */
interface Group {
  code: number;
  values: Value[];
  slots: SlotSet;
}

/** A count for each value, by its code. */
export type Counts = Int32Array;

function tally(slots: Int32Array, codes: Int32Array, counts: Counts) {
  for (let i = 0; i < slots.length; i++) {
    const code = codes[slots[i] ?? 0] ?? 0;
    counts[code] = (counts[code] ?? 0) + 1;
  }
}

/**
 * One filter's index. A product has one key, which stands for any number of values, such as a
 * category with its ancestors. Counting then costs one increment a product.
 */
export class Facet {
  private readonly values = new Map<string, Value>();
  private readonly groupByKey = new Map<string, Group>();
  private readonly groups: Group[] = [];
  private readonly groupCodes = new Column();
  private ordered: Value[] | null = null;

  constructor(
    private readonly valuesOf: (key: string) => string[],
    private readonly compare: (a: string, b: string) => number
  ) {}

  add(slot: number, key: string): void {
    const group = entryOf(this.groupByKey, key, () => {
      const made = this.link({ code: this.groups.length, values: [], slots: new SlotSet() }, key);
      this.groups.push(made);
      return made;
    });
    group.slots.add(slot);
    this.groupCodes.set(slot, group.code);
  }

  delete(slot: number): void {
    this.groups[this.groupCodes.values[slot] ?? 0]?.slots.delete(slot);
  }

  /** Takes in a change to what the keys stand for, or to the order of the values. */
  relink(): void {
    for (const value of this.values.values()) value.groups = [];
    for (const [key, group] of this.groupByKey) this.link(group, key);
    this.ordered = null;
  }

  codeOf(text: string): number {
    return this.valueNamed(text).code;
  }

  /** Adds the products that have any of these values. */
  addTo(target: Bits, texts: Iterable<string>): Bits {
    for (const text of texts) {
      for (const group of this.values.get(text)?.groups ?? []) group.slots.addTo(target);
    }
    return target;
  }

  noCounts(): Counts {
    return scratch(this.values.size).fill(0);
  }

  /** Counts the products in `slots`, or else all of them. */
  count(slots: Int32Array | null): Counts {
    const { groups, groupCodes } = this;
    const sizes = scratch(groups.length).fill(0);
    if (slots) tally(slots, groupCodes.values, sizes);
    const counts = this.noCounts();
    for (const group of groups) {
      const size = slots ? (sizes[group.code] ?? 0) : group.slots.size;
      if (size > 0) for (const { code } of group.values) counts[code] = (counts[code] ?? 0) + size;
    }
    return counts;
  }

  /** The values that have a count. */
  counted(counts: Counts): Map<string, number> {
    const found = new Map<string, number>();
    for (const { text, code } of this.values.values()) {
      if (counts[code]) found.set(text, counts[code]);
    }
    return found;
  }

  /** The values that have a count, in display order, as an `encoded` list. */
  json(counts: Counts): string {
    this.ordered ??= [...this.values.values()].sort((a, b) => this.compare(a.text, b.text));
    let json = '';
    for (const { code, opening } of this.ordered) {
      const count = counts[code];
      if (count) json += (json ? opening : opening.slice(2)) + count;
    }
    return json ? `[${json}}]` : '[]';
  }

  private valueNamed(text: string): Value {
    return entryOf(this.values, text, () => {
      this.ordered = null;
      const opening = ['},{"value":', encoded(text), ',"count":'].join('');
      return { code: this.values.size, text, opening, groups: [] };
    });
  }

  private link(group: Group, key: string): Group {
    group.values = this.valuesOf(key).map((text) => this.valueNamed(text));
    for (const value of group.values) value.groups.push(group);
    return group;
  }
}

// PostgreSQL text cannot hold this character, so no value does.
const SEPARATOR = '\0';

export const keyOfValues = (values: Iterable<string>): string => [...values].join(SEPARATOR);
export const valuesInKey = (key: string): string[] => (key ? key.split(SEPARATOR) : []);
