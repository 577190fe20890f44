import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  on: boolean;
  onPress: () => void;
  /** Not possible as things stand. */
  dim?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

/** One of a few choices that sit side by side. */
export function Tile({ icon, label, on, dim, children, ...rest }: Props) {
  const ground = dim ? 'border-page bg-page' : 'border-line';
  return (
    <Touchable
      role="radio"
      aria-checked={on}
      className={`flex-1 items-center gap-0.5 rounded-card border-2 px-1 py-2.5 ${on ? 'border-accent bg-blush' : ground}`}
      {...rest}>
      <Icon icon={icon} colour={dim ? 'muted' : 'accent'} size={24} />
      <Text size="small" weight="bold" tone={dim && !on ? 'muted' : 'ink'} className="text-center">
        {label}
      </Text>
      {children}
    </Touchable>
  );
}
