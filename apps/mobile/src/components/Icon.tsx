import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useColours, type Colour } from '~/theme/colours';

interface Props {
  icon: LucideIcon;
  colour?: Colour;
  size?: number;
  filled?: boolean;
}

/** An icon is a whole SVG tree, and most of the cost of redrawing a button. */
export const Icon = memo(function Icon({ icon: Shape, colour = 'ink', size = 20, filled }: Props) {
  const value = useColours()[colour];
  return (
    <View aria-hidden>
      <Shape color={value} fill={filled ? value : 'none'} size={size} />
    </View>
  );
});
