import { sumOf, toRoubles } from '@kids-store/core';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { syncCart } from '~/api/cart';
import { Button } from '~/components/Button';
import { BySection } from '~/components/ordering/BySection';
import { EmptyCart } from '~/components/ordering/EmptyCart';
import { FreeCourier } from '~/components/ordering/FreeCourier';
import { Notice } from '~/components/ordering/Notice';
import { TotalBar } from '~/components/ordering/TotalBar';
import { RowsSkeleton } from '~/components/Skeleton';
import { priceMoved, totalsOfCart, useCartLines, type CartLine } from '~/hooks/useCartLines';
import { Body } from '~/layouts/Body';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { push } from '~/navigation/navigator';
import { acceptPrices, setCartQty } from '~/store/cart';
import { useCheckout } from '~/store/checkout';
import { useOnline } from '~/store/connection';
import { CartRow } from './CartRow';
import { CartSums } from './CartSums';

const sync = () => void syncCart();
const toCheckout = () => push('Checkout');

function CheckoutBar({ lines, total }: { lines: CartLine[]; total: number }) {
  const { t } = useTranslation();
  const online = useOnline();
  const short = lines.filter((line) => line.qty > line.maxQty);
  const fixAll = () => short.forEach((line) => setCartQty(line.variantId, line.maxQty));
  const count = sumOf(lines, (line) => line.qty);
  return (
    <>
      {short.length > 0 && (
        <Notice
          message={t('cart.someShort', { count: short.length })}
          action={{ label: t('cart.fixAll'), onPress: fixAll }}
        />
      )}
      <TotalBar label={t('common.items', { count })} total={total}>
        <Button
          label={online ? t('cart.checkout') : t('common.noConnection')}
          disabled={!online || short.length > 0}
          onPress={toCheckout}
        />
      </TotalBar>
    </>
  );
}

export function CartScreen() {
  const { t } = useTranslation();
  const { wanted, lines, unquoted, quote } = useCartLines();
  const unconfirmed = useCheckout((checkout) => checkout.pending !== null);
  useFocusEffect(sync);
  const totals = totalsOfCart(lines);
  const dropUnquoted = () => unquoted.forEach((line) => setCartQty(line.variantId, 0));
  return (
    <Screen
      tab="Cart"
      liveOrder={wanted.length === 0}
      header={<TitleBar back={false} title={t('cart.title')} />}
      footer={lines.length > 0 && <CheckoutBar lines={lines} total={toRoubles(totals.total)} />}>
      {wanted.length === 0 ? (
        <EmptyCart />
      ) : (
        <Body contentContainerClassName="gap-4 px-4 pb-4 pt-1">
          {unconfirmed && (
            <Notice
              mild
              message={t('checkout.unknown')}
              action={{ label: t('checkout.seeWhy'), onPress: toCheckout }}
            />
          )}
          {lines.some((line) => priceMoved(line) && line.maxQty > 0) && (
            <Notice
              mild
              message={t('cart.pricesMoved')}
              action={{ label: t('cart.accept'), onPress: acceptPrices }}
            />
          )}
          {lines.length > 0 && <FreeCourier goods={totals.goods} />}
          <BySection lines={lines}>
            {(line) => <CartRow key={line.variantId} {...line} />}
          </BySection>
          {unquoted.length > 0 &&
            (quote.isFetching ? (
              <RowsSkeleton count={Math.min(3, unquoted.length)} />
            ) : (
              <Notice
                mild
                message={t('cart.unquoted', { count: unquoted.length })}
                action={{ label: t('cart.remove'), onPress: dropUnquoted }}
              />
            ))}
          {lines.length > 0 && <CartSums lines={lines} totals={totals} />}
        </Body>
      )}
    </Screen>
  );
}
