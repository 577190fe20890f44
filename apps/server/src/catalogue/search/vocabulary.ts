import { entryOf } from '../../maps';

/** The words of titles, brands and categories, in order, for matching inexact words against. */
export class Vocabulary {
  private readonly uses = new Map<string, number>();
  private sorted: string[] = [];
  private unsorted = false;

  add(word: string): void {
    const uses = entryOf(this.uses, word, () => {
      this.sorted.push(word);
      this.unsorted = true;
      return 0;
    });
    this.uses.set(word, uses + 1);
  }

  /** The word keeps its place for now, since an edit mostly brings it straight back. */
  delete(word: string): void {
    this.uses.set(word, (this.uses.get(word) ?? 1) - 1);
  }

  has(word: string): boolean {
    return Boolean(this.uses.get(word));
  }

  /** Whether it is worth looking further along this prefix. */
  mayContinue(prefix: string): boolean {
    const at = this.placeOf(prefix);
    return this.sorted[at]?.startsWith(prefix) ?? false;
  }

  startingWith(prefix: string): string[] {
    const [from, to] = [this.placeOf(prefix), this.placeOf(`${prefix}\uffff`)];
    return this.sorted.slice(from, to).filter((word) => this.has(word));
  }

  /** The place of the first word that is not before `word`. */
  private placeOf(word: string): number {
    if (this.unsorted) this.sort();
    const { sorted } = this;
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((sorted[middle] ?? '') < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private sort() {
    const before = this.uses.size;
    this.uses.forEach((uses, word) => uses === 0 && this.uses.delete(word));
    if (this.uses.size < before) this.sorted = this.sorted.filter((word) => this.uses.has(word));
    this.sorted.sort();
    this.unsorted = false;
  }
}
