import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '~/components/Text';
import palette from '~/theme/palette.json';
import { useAppWidth } from '~/theme/sizes';

export function useCodeSize(): number {
  const { height } = useWindowDimensions();
  return Math.floor(Math.min(useAppWidth() - 32, Math.max(220, height * 0.44)));
}

/** Scanners need dark on white, in dark mode too, and a margin of four modules. */
export const CardCode = memo(function CardCode(card: { qr: string; cardNumber: string }) {
  const { t } = useTranslation();
  const size = useCodeSize();
  const number = card.cardNumber.replace(/^(\d)(\d{4})(\d{4})/, '$1 $2 $3 ');
  return (
    <View className="items-center gap-2">
      <View
        accessible
        role="img"
        aria-label={t('bonus.code')}
        className="overflow-hidden rounded-card">
        <QRCode
          value={card.qr}
          size={size}
          quietZone={size / 7}
          color={palette.light.ink}
          backgroundColor={palette.light.white}
        />
      </View>
      <Text
        selectable
        size="large"
        weight="bold"
        accessibilityLabel={t('bonus.number', { number })}
        className="text-center tracking-wider">
        {number}
      </Text>
    </View>
  );
});
