import { BONUS_CAP_PERCENT } from '@kids-store/core';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { renewCard } from '~/api/bonus';
import { Button } from '~/components/Button';
import { CardArt } from '~/components/CardArt';
import { LinkRow } from '~/components/LinkRow';
import { Loaded } from '~/components/Loaded';
import { Fact } from '~/components/Fact';
import { RoundButton } from '~/components/RoundButton';
import { Bone, Skeleton } from '~/components/Skeleton';
import { Heading, Text } from '~/components/Text';
import { HeroScreen } from '~/layouts/HeroScreen';
import { useFormat } from '~/localization/format';
import { push } from '~/navigation/navigator';
import { withSignIn } from '~/navigation/signIn';
import { useSignedIn } from '~/store/session';
import { CardCode, useCodeSize } from './CardCode';
import { useOpenCard } from './useOpenCard';

const percent = BONUS_CAP_PERCENT;

function GuestCard() {
  const { t } = useTranslation();
  const title = (
    <Heading size="large" tone="white" className="py-2">
      {t('bonus.title')}
    </Heading>
  );
  return (
    <HeroScreen tab="BonusCard" pinned={title}>
      <View className="grow gap-4 p-4">
        <View className="grow justify-center gap-5 px-2">
          <CardArt />
          <Heading size="large" className="text-center">
            {t('bonus.guest.title')}
          </Heading>
          <View className="gap-3">
            <Fact icon={Gift}>{t('bonus.guest.earn')}</Fact>
            <Fact icon={Coins}>{t('bonus.guest.spend', { percent })}</Fact>
            <Fact icon={WifiOff}>{t('bonus.guest.offline')}</Fact>
          </View>
        </View>
        <Button label={t('common.signIn')} onPress={() => withSignIn()} />
      </View>
    </HeroScreen>
  );
}

function CardSkeleton() {
  const size = useCodeSize();
  return (
    <Skeleton className="items-center gap-4 p-4">
      <Bone style={{ width: size, height: size }} />
      <Bone className="h-8 w-56" />
    </Skeleton>
  );
}

function OwnCard() {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { query, online, stale, expired } = useOpenCard();
  const card = query.data;

  const header = (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Heading size="small" weight="semibold" tone="white">
          {t('bonus.title')}
        </Heading>
        <Text size="large" weight="bold" tone="white" aria-live="polite">
          {card ? t('common.points', { count: card.balance }) : ' '}
        </Text>
        {card && (
          <Text size="small" tone="white">
            {stale
              ? t(online ? 'bonus.lastAsOf' : 'bonus.asOf', { time: dateTime(card.seenAt) })
              : t(card.balance < 0 ? 'bonus.owed' : 'bonus.worth', { percent })}
          </Text>
        )}
      </View>
      <RoundButton kind="raised" icon={RefreshCw} label={t('bonus.refresh')} onPress={renewCard} />
    </View>
  );

  return (
    <HeroScreen tab="BonusCard" pinned={header}>
      <Loaded query={query} skeleton={<CardSkeleton />}>
        {({ qr, cardNumber, qrExpiresAt }) => (
          <View className="grow gap-3 p-4">
            <View className="grow justify-center gap-1">
              <CardCode qr={qr} cardNumber={cardNumber} />
              {expired ? (
                <View role="alert" className="rounded-field bg-cream px-3 py-2">
                  <Text size="small" weight="semibold" tone="caution" className="text-center">
                    {t('bonus.expired', { time: dateTime(qrExpiresAt) })}
                  </Text>
                </View>
              ) : (
                <Text size="small" tone="muted" className="text-center">
                  {t('bonus.showAtTill')}
                  {'\n'}
                  {t('bonus.validUntil', { time: dateTime(qrExpiresAt) })}
                </Text>
              )}
            </View>
            <View className="rounded-group border border-line px-4">
              <LinkRow
                icon={ReceiptText}
                label={t('bonus.history.title')}
                onPress={() => push('BonusHistory')}
              />
            </View>
          </View>
        )}
      </Loaded>
    </HeroScreen>
  );
}

export const BonusCardScreen = () => (useSignedIn() ? <OwnCard /> : <GuestCard />);
