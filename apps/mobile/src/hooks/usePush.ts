import { getBonusCard, getOrder, listOrders } from '@kids-store/core';
import { useEffect } from 'react';
import { reload } from '~/api/queries';
import { navigator, push, useNavigatorReady } from '~/navigation/navigator';
import type { PushChannel, PushMessage } from '~/services/types';
import { useSession } from '~/store/session';

function handle({ orderId: id, opened }: PushMessage) {
  void reload(listOrders, getOrder, getBonusCard);
  if (!opened) return;
  const top = navigator.getCurrentRoute();
  const showing = top?.name === 'Order' && top.params && 'id' in top.params && top.params.id === id;
  if (!showing) push('Order', { id });
}

/** Connects a channel for as long as a shopper is signed in. */
export function usePush(channel: PushChannel): void {
  const userId = useSession(({ user }) => user?.id);
  const optIn = useSession(({ user }) => user?.pushOptIn ?? false);
  const ready = useNavigatorReady();
  useEffect(() => channel.setOptIn(optIn), [channel, optIn]);
  useEffect(() => channel.onMessage(handle), [channel]);
  useEffect(() => (userId && ready ? channel.register() : undefined), [channel, userId, ready]);
}
