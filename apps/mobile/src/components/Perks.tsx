import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { IconDisc } from './LinkRow';
import { Text } from './Text';

/** A short list of facts, each with its icon. */
export const Perks = ({ items }: { items: [icon: LucideIcon, text: string][] }) => (
  <View className="gap-3">
    {items.map(([icon, text]) => (
      <View key={text} className="flex-row items-center gap-3">
        <IconDisc icon={icon} />
        <Text className="flex-1">{text}</Text>
      </View>
    ))}
  </View>
);
