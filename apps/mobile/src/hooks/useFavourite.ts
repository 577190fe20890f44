import { useQuery } from '@tanstack/react-query';
import { isOffline } from '~/api/errors';
import { favouriteIdsQuery, saveFavourite } from '~/api/favourites';
import { i18n } from '~/localization/i18n';
import { withSignIn } from '~/navigation/signIn';
import { knock } from '~/services/haptics';
import { useConnection } from '~/store/connection';
import { usePendingHearts } from '~/store/hearts';
import { useSession } from '~/store/session';
import { showToast } from '~/store/toast';

const sayOffline = () => showToast(i18n.t('common.noConnection'));

/** With no product, it only loads the shopper's hearts ahead of the cards that show them. */
export function useIsFavourite(productId = ''): boolean {
  const signedIn = useSession((state) => state.user !== null);
  const { data: saved = false } = useQuery({
    ...favouriteIdsQuery,
    enabled: signedIn,
    select: ({ items }) => items.includes(productId),
  });
  const pending = usePendingHearts((hearts) => hearts[productId]);
  return signedIn && (pending ?? saved);
}

export function setFavourite(productId: string, saved: boolean): void {
  if (!useConnection.getState().online) return sayOffline();
  knock();
  withSignIn(() => {
    saveFavourite(productId, saved).catch((error) => isOffline(error) && sayOffline());
  });
}
