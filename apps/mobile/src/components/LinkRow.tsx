import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const IconDisc = ({ icon }: { icon: LucideIcon }) => (
  <View className="size-9 items-center justify-center rounded-full bg-blush">
    <Icon icon={icon} colour="accent" size={18} />
  </View>
);

interface Props {
  icon: LucideIcon;
  label: string;
  detail?: string;
  onPress: () => void;
}

/** An icon row that leads to another screen. */
export function LinkRow({ icon, label, detail, onPress }: Props) {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-2.5">
      <IconDisc icon={icon} />
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {detail !== undefined && (
          <Text size="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} colour="muted" />
    </Touchable>
  );
}
