import type { BasisPoints, Gender, Kopecks, Section } from '@kids-store/core';
import type { Generated } from 'kysely';

export interface CatalogueTables {
  media: { key: string; contentType: string; bytes: Uint8Array };
  categories: {
    id: Generated<string>;
    parentId: string | null;
    section: Section;
    name: string;
    imageKey: string | null;
    position: Generated<number>;
  };
  products: {
    id: Generated<string>;
    categoryId: string;
    /** The group id of the catalogue file that joined its sizes. */
    groupKey: string | null;
    brand: string | null;
    title: string;
    description: Generated<string>;
    gender: Generated<Gender>;
    ageMinMonths: number | null;
    ageMaxMonths: number | null;
    imageKeys: Generated<string[]>;
    popularity: Generated<number>;
    createdAt: Date;
  };
  variants: {
    id: Generated<string>;
    productId: string;
    sku: string;
    size: string | null;
    price: Kopecks;
    oldPrice: Kopecks | null;
    bonusRate: BasisPoints;
    active: Generated<boolean>;
  };
}
