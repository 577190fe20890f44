import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { syncCart } from '~/api/cart';
import { resumeOrder } from '~/api/placing';
import { i18n } from '~/localization/i18n';
import { navigator, push } from '~/navigation/navigator';
import { useCart } from '~/store/cart';
import { hasUnsentEdits } from '~/store/cartSync';
import { claimCheckout, useAttempt, useCheckout, type Outcome } from '~/store/checkout';
import { useOnline } from '~/store/connection';
import { useSession } from '~/store/session';
import { showToast } from '~/store/toast';

const AFTER_EDIT_MS = 400;
const RETRY_MS = 20_000;

/** The order goes first, since its outcome decides what is left in the cart. */
const catchUp = () => void resumeOrder().then(syncCart);

function keepInStep() {
  let edited: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = useCart.subscribe((cart, before) => {
    if (cart.lines === before.lines || !hasUnsentEdits(cart)) return;
    clearTimeout(edited);
    edited = setTimeout(syncCart, AFTER_EDIT_MS);
  });
  const retry = setInterval(() => {
    if (useCheckout.getState().pending || hasUnsentEdits(useCart.getState())) catchUp();
  }, RETRY_MS);
  const resumed = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  catchUp();
  return () => {
    stopWatching();
    clearTimeout(edited);
    clearInterval(retry);
    resumed.remove();
  };
}

/** Tells the shopper how an order ended, wherever in the app they are by then. */
function tell(outcome: Outcome) {
  const atCheckout = navigator.getCurrentRoute()?.name === 'Checkout';
  if (outcome.kind === 'placed') {
    const open = atCheckout ? StackActions.replace : StackActions.push;
    navigator.dispatch(open('OrderPlaced', { id: outcome.order.id }));
  } else if (!atCheckout && outcome.kind !== 'unknown') {
    const onPress = () => push('Checkout');
    showToast(i18n.t('checkout.notPlaced'), { label: i18n.t('checkout.seeWhy'), onPress });
  }
}

const watchOutcomes = () =>
  useAttempt.subscribe(({ outcome }, before) => {
    if (!outcome || outcome === before.outcome) return;
    if (navigator.isReady()) tell(outcome);
    else navigator.addListener('ready', () => tell(outcome));
  });

/** Keeps the cart in step with the account, and sees an unanswered order through. */
export function useCartSync(): void {
  const userId = useSession((state) => state.user?.id);
  const online = useOnline();
  useEffect(watchOutcomes, []);
  useEffect(() => {
    if (!userId) return;
    claimCheckout(userId);
    return online ? keepInStep() : undefined;
  }, [userId, online]);
}
