import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useOnline } from '~/store/connection';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-yellow px-4 py-1.5">
      <Icon icon={WifiOff} colour="navy" size={14} />
      <Text size="caption" tone="navy" weight="semibold" className="shrink">
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}
