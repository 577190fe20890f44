import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  message: string;
  /** Worth knowing, but nothing is wrong. */
  mild?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Something that needs the shopper's eye, with the tap that settles it. */
export function Notice({ message, mild, action }: Props) {
  const tone = mild ? 'caution' : 'accent';
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-field px-3 ${mild ? 'bg-cream' : 'bg-blush'}`}>
      <View role="alert" className="min-w-36 flex-1 flex-row items-center gap-2 py-2.5">
        <Icon icon={mild ? Info : CircleAlert} colour={tone} size={18} />
        <Text size="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} className="items-end justify-center">
          <Text size="small" weight="bold" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
