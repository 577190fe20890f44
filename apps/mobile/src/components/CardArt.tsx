import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Doodles } from '~/layouts/Doodles';
import { Icon } from './Icon';
import { Text } from './Text';

/** A drawing of the bonus card, for those who have none yet. A short screen needs the room. */
export function CardArt() {
  const { t } = useTranslation();
  if (useWindowDimensions().height < 660) return null;
  return (
    <View aria-hidden className="my-4 w-56 self-center">
      <View className="absolute inset-0 rotate-6 rounded-group bg-yellow" />
      <View className="min-h-36 -rotate-3 justify-between overflow-hidden rounded-group bg-brand p-4">
        <Doodles />
        <Text size="title" weight="bold" tone="white">
          {t('common.appName')}
        </Text>
        <View className="flex-row items-end justify-between gap-2">
          <Text size="small" weight="semibold" tone="white" className="shrink">
            {t('bonus.title')}
          </Text>
          <View className="rounded-field bg-white p-1.5">
            <Icon icon={QrCode} colour="navy" size={36} />
          </View>
        </View>
      </View>
    </View>
  );
}
