import type { LucideIcon } from 'lucide-react-native';
import { View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  main: { disc: 'bg-brand', colour: 'white' },
  soft: { disc: 'bg-blush', colour: 'accent' },
  outline: { disc: 'border border-accent', colour: 'accent' },
  raised: { disc: 'bg-surface shadow-sm', colour: 'accent' },
  plain: { disc: '', colour: 'muted' },
} as const;

interface Props extends PressableProps {
  icon: LucideIcon;
  label: string;
  kind?: keyof typeof KINDS;
  /** A smaller disc in the same 44-point target. */
  small?: boolean;
  filled?: boolean;
}

export function RoundButton({
  icon,
  label,
  kind = 'outline',
  small,
  filled,
  className = '',
  ...rest
}: Props) {
  const { disc, colour } = KINDS[rest.disabled ? 'soft' : kind];
  return (
    <Touchable aria-label={label} className={`items-center justify-center ${className}`} {...rest}>
      <View
        className={`items-center justify-center rounded-full ${small ? 'size-8' : 'size-10'} ${disc}`}>
        <Icon icon={icon} colour={colour} size={small ? 18 : 20} filled={filled} />
      </View>
    </Touchable>
  );
}
