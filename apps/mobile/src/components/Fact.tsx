import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { IconDisc } from './LinkRow';
import { Text } from './Text';

/** One line of a short list, with its icon. */
export const Fact = ({ icon, children }: { icon: LucideIcon; children: string }) => (
  <View className="flex-row items-center gap-3">
    <IconDisc icon={icon} />
    <Text className="flex-1">{children}</Text>
  </View>
);
