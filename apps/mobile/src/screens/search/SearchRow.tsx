import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';

interface Props {
  icon: LucideIcon;
  text: string;
  detail?: string;
  onPress: () => void;
}

export function SearchRow({ icon, text, detail, onPress }: Props) {
  return (
    <Touchable
      onPress={onPress}
      className="mx-4 flex-row items-center gap-3 border-b border-line py-3">
      <Icon icon={icon} colour={detail ? 'accent' : 'muted'} />
      <View className="flex-1">
        <Text weight={detail ? 'semibold' : 'regular'} numberOfLines={2}>
          {text}
        </Text>
        {detail !== undefined && (
          <Text size="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
