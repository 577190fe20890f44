import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  weight?: 'regular' | 'semibold';
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function SwitchRow({ label, hint, weight, on, onChange, disabled }: Props) {
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text weight={weight} tone={disabled ? 'muted' : 'ink'}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text size="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      <View
        className={`w-12 rounded-full p-0.5 ${on ? 'items-end bg-brand' : 'items-start bg-edge'}`}>
        <View className="size-6 rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
