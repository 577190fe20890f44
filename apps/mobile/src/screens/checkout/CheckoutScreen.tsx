import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ApiError } from '~/api/errors';
import { deliveryOptionsQuery, ordersQuery } from '~/api/orders';
import { abandonOrder, resumeOrder } from '~/api/placing';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Failure } from '~/components/Loaded';
import { EmptyCart } from '~/components/ordering/EmptyCart';
import { RowsSkeleton } from '~/components/Skeleton';
import { useCartLines } from '~/hooks/useCartLines';
import { Body } from '~/layouts/Body';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { useCart } from '~/store/cart';
import { useAttempt, useCheckout } from '~/store/checkout';
import { useOnline } from '~/store/connection';
import { Form } from './Form';

const NO_REPLY = new ApiError(0);

/** An order was sent and no answer came, so the form stays shut until one does. */
function Unanswered() {
  const { t } = useTranslation();
  const sending = useAttempt((attempt) => attempt.sending);
  return (
    <Body>
      <EmptyState icon={Hourglass} title={t('checkout.unknown')} hint={t('checkout.unknownHint')}>
        <Button label={t('checkout.checkAgain')} busy={sending} onPress={resumeOrder} />
        <Button kind="quiet" label={t('checkout.edit')} disabled={sending} onPress={abandonOrder} />
      </EmptyState>
    </Body>
  );
}

export function CheckoutScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const { wanted, lines, quote } = useCartLines();
  const options = useQuery({
    ...deliveryOptionsQuery(wanted),
    enabled: wanted.length > 0,
    placeholderData: keepPreviousData,
  });
  const history = useInfiniteQuery(ordersQuery);
  const pending = useCheckout((checkout) => checkout.pending !== null);
  const { sending, outcome } = useAttempt();
  const merging = useCart((cart) => cart.base === null) && online;
  const unanswered = pending && (!sending || outcome !== null);

  // Earlier orders only fill the form in, so it opens without them if they fail to load.
  if (!unanswered && lines.length > 0 && quote.data && options.data && !history.isLoading) {
    const data = { wanted, lines, balance: quote.data.bonusBalance, options: options.data };
    return <Form {...data} orders={history.data?.pages[0]?.items ?? []} />;
  }

  function body() {
    if (unanswered) return <Unanswered />;
    if (wanted.length === 0 && !sending && !merging) return <EmptyCart />;
    const error = online ? (quote.error ?? options.error) : NO_REPLY;
    if (!error || quote.isFetching || options.isFetching) return <RowsSkeleton row="h-28" />;
    return <Failure error={error} onRetry={() => [quote, options].forEach((q) => q.refetch())} />;
  }
  return <Screen header={<TitleBar title={t('checkout.title')} />}>{body()}</Screen>;
}
