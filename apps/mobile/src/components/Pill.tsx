import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  brand: { box: 'bg-brand', tone: 'white' },
  navy: { box: 'bg-navy', tone: 'white' },
  yellow: { box: 'bg-yellow', tone: 'navy' },
  soft: { box: 'bg-blush', tone: 'accent' },
  good: { box: 'bg-mint', tone: 'good' },
  caution: { box: 'bg-cream', tone: 'caution' },
  grey: { box: 'bg-page', tone: 'muted' },
} as const;

export type PillKind = keyof typeof KINDS;

/** A small label that cannot be tapped: a discount, a status, a stock level. */
export function Pill({
  label,
  kind = 'soft',
  icon,
}: {
  label: string;
  kind?: PillKind;
  icon?: LucideIcon;
}) {
  const { box, tone } = KINDS[kind];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-field px-2.5 py-1 ${box}`}>
      {icon && <Icon icon={icon} colour={tone} size={14} />}
      <Text size="caption" weight="bold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
