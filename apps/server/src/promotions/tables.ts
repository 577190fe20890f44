import type { Generated } from 'kysely';

export interface PromotionTables {
  promotions: {
    id: Generated<string>;
    title: string;
    terms: Generated<string>;
    bannerKey: string | null;
    discountPercent: number | null;
    startsAt: Date;
    endsAt: Date;
  };
  promotionVariants: { promotionId: string; variantId: string };
}
