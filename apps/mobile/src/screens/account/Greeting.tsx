import { useQuery } from '@tanstack/react-query';
import Gift from 'lucide-react-native/icons/gift';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bonusCardQuery } from '~/api/bonus';
import { Icon } from '~/components/Icon';
import { Heading, Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useKeptFresh } from '~/hooks/useKeptFresh';
import { push } from '~/navigation/navigator';
import { useBalance } from '~/store/bonusCard';
import { useUser } from '~/store/session';

function PointsBadge() {
  const { t } = useTranslation();
  const balance = useBalance();
  useKeptFresh(useQuery(bonusCardQuery));
  if (balance === undefined) return null;
  return (
    <Touchable
      role="link"
      onPress={() => push('BonusHistory')}
      className="justify-center self-start">
      <View className="flex-row items-center gap-1.5 rounded-full bg-navy px-3 py-1.5">
        <Icon icon={Gift} colour="yellow" size={16} />
        <Text size="small" weight="bold" tone="white">
          {t('common.points', { count: balance })}
        </Text>
      </View>
    </Touchable>
  );
}

export function Greeting() {
  const { t } = useTranslation();
  const user = useUser();
  const words = user?.name.split(/\s+/).slice(0, 2) ?? [];
  const initials = words.map((word) => Array.from(word)[0]).join('');
  const [name] = words;
  return (
    <View className="min-h-20 flex-row items-center gap-3">
      <View aria-hidden className="size-16 items-center justify-center rounded-full bg-yellow">
        {initials ? (
          <Text size="large" weight="bold" tone="navy" maxFontSizeMultiplier={1.2}>
            {initials.toUpperCase()}
          </Text>
        ) : (
          <Icon icon={UserRound} colour="navy" size={30} />
        )}
      </View>
      <View className="flex-1">
        <Heading size="large" tone="white" numberOfLines={2}>
          {name ? t('account.hello', { name }) : t('account.helloGuest')}
        </Heading>
        {user && <PointsBadge />}
      </View>
    </View>
  );
}
