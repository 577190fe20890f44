import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { useColours } from '~/theme/colours';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  main: { box: 'bg-brand', tone: 'white' },
  second: { box: 'bg-navy', tone: 'white' },
  soft: { box: 'bg-blush', tone: 'accent' },
  outline: { box: 'border border-accent', tone: 'accent' },
  quiet: { box: '', tone: 'accent' },
  disabled: { box: 'bg-line', tone: 'muted' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: Exclude<keyof typeof KINDS, 'disabled'>;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  disabled,
  className = '',
}: Props) {
  const { box, tone } = KINDS[disabled ? 'disabled' : kind];
  const colours = useColours();
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-field px-4 py-3 ${box} ${className}`}>
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={colours[tone]} />
        </View>
      ) : (
        icon && <Icon icon={icon} colour={tone} />
      )}
      <Text tone={tone} weight="semibold" className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
