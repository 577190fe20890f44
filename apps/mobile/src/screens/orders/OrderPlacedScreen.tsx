import type { Order } from '@kids-store/core';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useTranslation } from 'react-i18next';
import { Appear } from '~/components/Appear';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Loaded } from '~/components/Loaded';
import { Card } from '~/components/ordering/Card';
import { useNextDate } from '~/components/ordering/status';
import { SumRow } from '~/components/ordering/Sums';
import { Body } from '~/layouts/Body';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { useFormat } from '~/localization/format';
import { openTab } from '~/navigation/navigator';
import type { ScreenProps } from '~/navigation/types';
import { DeliveryCard } from './DeliveryCard';
import { useOrder } from './useOrder';

function Confirmation({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const nextDate = useNextDate(order);
  const { total, bonusEarned } = order;
  return (
    <Body contentContainerClassName="gap-3 px-4 pb-4">
      <Appear>
        <EmptyState
          icon={PartyPopper}
          title={t('orders.placed', { number: order.number })}
          hint={nextDate}
        />
      </Appear>
      <Card>
        <SumRow strong size="body" label={t('checkout.toPay')} value={money(total)} />
        {bonusEarned > 0 && (
          <SumRow tone="good" label={t('orders.pointsToCome')} value={`+${number(bonusEarned)}`} />
        )}
      </Card>
      <DeliveryCard order={order} />
    </Body>
  );
}

export function OrderPlacedScreen({ route, navigation }: ScreenProps<'OrderPlaced'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const footer = (
    <>
      <Button label={t('orders.view')} onPress={() => navigation.replace('Order', { id })} />
      <Button kind="quiet" label={t('orders.keepShopping')} onPress={() => openTab('Home')} />
    </>
  );
  return (
    <Screen header={<TitleBar back={false} title={t('orders.thanks')} />} footer={footer}>
      <Loaded query={useOrder(id)}>{(order) => <Confirmation order={order} />}</Loaded>
    </Screen>
  );
}
