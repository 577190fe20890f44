import Check from 'lucide-react-native/icons/check';
import { View, type PressableProps } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useFormat } from '~/localization/format';

interface Props extends Pick<PressableProps, 'onPress'> {
  role?: 'checkbox' | 'radio';
  label: string;
  on: boolean;
  count?: number;
}

export function OptionRow({ role = 'checkbox', label, on, count, onPress }: Props) {
  const { number } = useFormat();
  const spent = count === 0 && !on;
  return (
    <Touchable
      role={role}
      aria-checked={on}
      disabled={spent}
      onPress={onPress}
      className="flex-row items-center gap-3 py-1">
      <View
        className={`size-6 items-center justify-center border ${role === 'radio' ? 'rounded-full' : 'rounded-sm'} ${on ? 'border-brand bg-brand' : spent ? 'border-line' : 'border-edge'}`}>
        {on && <Icon icon={Check} colour="white" size={16} />}
      </View>
      <Text tone={spent ? 'muted' : 'ink'} className="flex-1">
        {label}
      </Text>
      {count !== undefined && (
        <Text size="small" tone="muted">
          {number(count)}
        </Text>
      )}
    </Touchable>
  );
}
