import type { Category } from '@kids-store/core';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Shapes from 'lucide-react-native/icons/shapes';
import { Picture } from '~/components/Picture';

const TINTS = ['bg-blush', 'bg-cream', 'bg-mint', 'bg-page'];

/** The ground of the tile at this place in a row or a grid. */
export const tintAt = (index: number) => TINTS[index % TINTS.length];

export function CategoryPicture({ category, size }: { category: Category; size: number }) {
  return (
    <Picture
      imageKey={category.imageKey}
      width={size}
      contentFit="contain"
      fallback={category.section === 'pets' ? PawPrint : Shapes}
      className=""
    />
  );
}
