import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-3 size-24 items-center justify-center rounded-full bg-blush">
        <Icon icon={icon} colour="accent" size={44} />
        <View className="absolute -right-1 top-1 size-5 rounded-full bg-yellow" />
        <View className="absolute -left-2 bottom-3 size-3 rounded-full bg-navy" />
      </View>
      <Heading className="text-center">{title}</Heading>
      {hint !== undefined && (
        <Text tone="muted" className="text-center">
          {hint}
        </Text>
      )}
      {children && <View className="mt-4 min-w-56 gap-2">{children}</View>}
    </View>
  );
}
