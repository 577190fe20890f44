import type { Order } from '@kids-store/core';
import { i18n } from '~/localization/i18n';
import { reportError } from '~/services/crashReports';
import { notifications } from '~/services/notifications';
import type { Notice, PushChannel, PushMessage } from '~/services/types';
import { persistedStore } from '~/store/persisted';
import { onSessionEvent } from '~/store/sessionEvents';
import { showToast } from '~/store/toast';
import { watchOrders } from './orderWatch';

const handlers = new Set<(message: PushMessage) => void>();
const emit = (message: PushMessage) => handlers.forEach((handler) => handler(message));

const usePrompt = persistedStore('notificationPrompt', { asked: false });

let optedIn = false;

function noticeOf({ id, number, status, store, bonusEarned }: Order): Notice | undefined {
  if (status !== 'readyForPickup' && status !== 'delivered') return undefined;
  const title = i18n.t(`account.notifications.${status}`, { number });
  const points = bonusEarned
    ? i18n.t('account.notifications.earned', { count: bonusEarned })
    : i18n.t('account.notifications.thanks');
  const place = store ? `${store.name}, ${store.address}` : '';
  return { orderId: id, title, body: status === 'delivered' ? points : place };
}

async function raise(notice: Notice) {
  if (await notifications.allowed()) return notifications.show(notice);
  showToast(`${notice.title}. ${notice.body}`, {
    label: i18n.t('account.notifications.open'),
    onPress: () => emit({ orderId: notice.orderId, opened: true }),
  });
}

async function announce(order: Order) {
  emit({ orderId: order.id, opened: false });
  if (!optedIn) return;
  const notice = noticeOf(order);
  if (notice) return raise(notice);
  // The first order is when the question makes sense.
  if (order.status === 'cancelled' || usePrompt.getState().asked) return;
  usePrompt.setState({ asked: true });
  await notifications.ask();
}

onSessionEvent(({ kind }) => {
  if (kind !== 'signedIn') notifications.clear().catch(reportError);
});

/** Needs no vendor, and so works only while the app is open. */
export const localPush: PushChannel = {
  register() {
    const stopWatching = watchOrders((order) => void announce(order).catch(reportError));
    const stopTaps = notifications.onTap((orderId) => emit({ orderId, opened: true }));
    return () => {
      stopWatching();
      stopTaps();
    };
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  setOptIn: (optIn) => void (optedIn = optIn),
};
