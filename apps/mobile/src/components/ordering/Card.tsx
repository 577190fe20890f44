import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Heading } from '../Text';

interface Props {
  icon?: LucideIcon;
  title?: string;
  children: ReactNode;
}

/** A hairline card: one step of Checkout, or one part of an order. */
export function Card({ icon, title, children }: Props) {
  return (
    <View className="gap-3 rounded-sheet border border-line bg-surface p-4">
      {title !== undefined && (
        <View className="flex-row items-center gap-2.5">
          {icon && <Icon icon={icon} colour="accent" />}
          <Heading size="body" className="flex-1">
            {title}
          </Heading>
        </View>
      )}
      {children}
    </View>
  );
}
