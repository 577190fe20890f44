import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PressableProps {
  label: string;
  /** Given for a chip that is switched on and off, or is one choice of several (`role="radio"`). */
  on?: boolean;
  /** How many products it leads to. */
  count?: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  endIcon?: LucideIcon;
}

const KINDS = {
  outline: { box: 'border-accent', tone: 'accent' },
  soft: { box: 'border-blush bg-blush', tone: 'accent' },
  navy: { box: 'border-navy bg-navy', tone: 'white' },
  grey: { box: 'border-page bg-page', tone: 'ink' },
  /** A choice with nothing behind it. */
  spent: { box: 'border-line', tone: 'muted' },
  on: { box: 'border-brand bg-brand', tone: 'white' },
} as const;

/** A pill that is outlined in red, and filled when on. */
export function Chip({ label, on, count, kind = 'outline', icon, endIcon, ...rest }: Props) {
  const { box, tone } = KINDS[on ? 'on' : kind];
  return (
    <Touchable
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      className="max-w-full justify-center"
      {...rest}>
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-[7px] ${box}`}>
        {icon && <Icon icon={icon} colour={tone} size={16} />}
        <Text size="small" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
        {count !== undefined && (
          <Text size="caption" tone={on ? 'white' : 'muted'}>
            {count}
          </Text>
        )}
        {endIcon && <Icon icon={endIcon} colour={tone} size={16} />}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips, from edge to edge of the screen. */
export const ChipRow = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    className="shrink-0 grow-0"
    contentContainerClassName="gap-2 px-4">
    {children}
  </ScrollView>
);
