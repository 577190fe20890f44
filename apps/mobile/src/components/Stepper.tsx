import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { knock } from '~/services/haptics';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface Props {
  qty: number;
  min?: number;
  max: number;
  onChange: (qty: number) => void;
  small?: boolean;
}

export function Stepper({ qty, min = 1, max, onChange, small }: Props) {
  const { t } = useTranslation();
  const step = (by: number) => () => {
    knock();
    onChange(qty + by);
  };
  return (
    <View className="flex-row items-center justify-between">
      <RoundButton
        kind="main"
        small={small}
        icon={Minus}
        label={t('common.fewer')}
        disabled={qty <= min}
        onPress={step(-1)}
      />
      <Text
        weight="bold"
        accessibilityLabel={t('common.quantity', { qty })}
        aria-live="polite"
        className="min-w-7 text-center">
        {qty}
      </Text>
      <RoundButton
        kind="main"
        small={small}
        icon={Plus}
        label={t('common.more')}
        disabled={qty >= max}
        onPress={step(1)}
      />
    </View>
  );
}
