import { bestPromotion, promotionState } from '@kids-store/core';
import type { PromotionRow } from '../sync/rows';
import { SlotSet } from './slotSet';

export interface KnownPromotion extends PromotionRow {
  running: boolean;
  /** The slots of its variants that are listed. */
  slots: SlotSet;
}

const NONE: readonly KnownPromotion[] = [];

/** The promotions, their members, and which of them run at the moment last asked about. */
export class Promotions {
  private readonly byId = new Map<string, KnownPromotion>();
  private readonly byVariant = new Map<string, readonly KnownPromotion[]>();
  /** No promotion starts or ends within this time. */
  private calm = { from: 0, until: 0 };

  of(variantId: string): readonly KnownPromotion[] {
    return this.byVariant.get(variantId) ?? NONE;
  }

  bestFor(variantId: string): KnownPromotion | null {
    return bestPromotion(this.of(variantId).filter((promotion) => promotion.running));
  }

  runningSlots(id: string): SlotSet | undefined {
    const promotion = this.byId.get(id);
    return promotion?.running ? promotion.slots : undefined;
  }

  nextChange(): Date | null {
    return this.calm.until < Infinity ? new Date(this.calm.until) : null;
  }

  /**
   * Puts `rows` in the place of the promotions with these ids, or of all of them, and returns those
   * taken away. The new ones start to run at the next `moveTo`.
   */
  replace(rows: PromotionRow[], ids = [...this.byId.keys()]): KnownPromotion[] {
    const gone = ids.flatMap((id) => this.byId.get(id) ?? []);
    for (const promotion of gone) {
      this.byId.delete(promotion.id);
      for (const variantId of promotion.variantIds ?? []) {
        const others = this.of(variantId).filter((other) => other !== promotion);
        if (others.length > 0) this.byVariant.set(variantId, others);
        else this.byVariant.delete(variantId);
      }
    }
    for (const row of rows) {
      const promotion = { ...row, running: false, slots: new SlotSet() };
      this.byId.set(row.id, promotion);
      for (const variantId of row.variantIds ?? []) {
        this.byVariant.set(variantId, this.of(variantId).concat(promotion));
      }
    }
    this.calm = { from: 0, until: 0 };
    return gone;
  }

  /** Returns the promotions that have started or stopped running. */
  moveTo(now: Date): readonly KnownPromotion[] {
    const time = now.getTime();
    if (time >= this.calm.from && time < this.calm.until) return NONE;
    const calm = (this.calm = { from: -Infinity, until: Infinity });
    const switched: KnownPromotion[] = [];
    for (const promotion of this.byId.values()) {
      for (const moment of [+promotion.startsAt, +promotion.endsAt]) {
        if (moment > time) calm.until = Math.min(calm.until, moment);
        else calm.from = Math.max(calm.from, moment);
      }
      const running = promotionState(promotion, now) === 'running';
      if (running !== promotion.running) switched.push(promotion);
      promotion.running = running;
    }
    return switched;
  }
}
