import type { LucideIcon } from 'lucide-react-native';
import { View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PressableProps {
  label: string;
  /** Given for a chip that is switched on and off, or is one choice of several (`role="radio"`). */
  on?: boolean;
  icon?: LucideIcon;
  endIcon?: LucideIcon;
}

/** A pill that is outlined in red, and filled when on. */
export function Chip({ label, on, icon, endIcon, ...rest }: Props) {
  const tone = on ? 'white' : 'accent';
  return (
    <Touchable
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      className="max-w-full justify-center"
      {...rest}>
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-[7px] ${on ? 'border-brand bg-brand' : 'border-accent'}`}>
        {icon && <Icon icon={icon} colour={tone} size={16} />}
        <Text size="small" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
        {endIcon && <Icon icon={endIcon} colour={tone} size={16} />}
      </View>
    </Touchable>
  );
}
