import type { Store } from '@kids-store/core';
import { useQuery } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveProfile } from '~/api/account';
import { isOffline, isServerFault } from '~/api/errors';
import { storesQuery } from '~/api/stores';
import { Icon } from '~/components/Icon';
import { Loaded } from '~/components/Loaded';
import { SearchField } from '~/components/SearchField';
import { Text } from '~/components/Text';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { knock } from '~/services/haptics';
import { useOnline } from '~/store/connection';
import { useUser } from '~/store/session';
import { showToast } from '~/store/toast';
import { byCity, matching, withHeadings } from '../places/arrange';
import { PlaceList } from '../places/PlaceList';
import { PlaceRow } from '../places/PlaceRow';

/** A tap shows at once, and is taken back if it cannot be saved. */
function useFavouriteStores() {
  const { t } = useTranslation();
  const online = useOnline();
  const saved = useUser()?.favouriteStoreIds;
  const { mutate, isPending, variables } = useSaveProfile();
  const ids = (isPending ? variables.favouriteStoreIds : saved) ?? [];
  const onError = (error: unknown) => {
    if (!isServerFault(error))
      showToast(t(isOffline(error) ? 'common.noConnection' : 'places.notSaved'));
  };
  function toggle(id: string) {
    if (!online) return showToast(t('common.noConnection'));
    knock();
    const favouriteStoreIds = ids.includes(id) ? ids.filter((one) => one !== id) : [...ids, id];
    mutate({ favouriteStoreIds }, { onError });
  }
  return { ids, toggle };
}

function Stores({ stores }: { stores: Store[] }) {
  const { t } = useTranslation();
  const { ids, toggle } = useFavouriteStores();
  const [typed, setTyped] = useState('');
  // The order is the one on opening, so that a row never leaves from under the finger.
  const [onTop] = useState(ids);
  const sorted = useMemo(() => byCity(stores, onTop), [stores, onTop]);
  const rows = withHeadings(matching(sorted, typed), (store) =>
    store.favourite ? t('places.favourites') : store.city
  );
  return (
    <>
      <SearchField
        label={t('places.search')}
        value={typed}
        onChangeText={setTyped}
        className="mx-4 bg-page"
      />
      <Text size="small" tone="muted" className="px-4 py-2">
        {t('places.favouritesHint')}
      </Text>
      <PlaceList rows={rows} onShowAll={() => setTyped('')}>
        {(store) => {
          const on = ids.includes(store.id);
          return (
            <PlaceRow
              role="checkbox"
              place={store}
              on={on}
              badge={<Icon icon={Heart} colour="accent" size={24} filled={on} />}
              onPress={() => toggle(store.id)}
            />
          );
        }}
      </PlaceList>
    </>
  );
}

export function FavouriteStoresScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleBar title={t('places.favouritesTitle')} />}>
      <Loaded query={useQuery(storesQuery)}>{({ items }) => <Stores stores={items} />}</Loaded>
    </Screen>
  );
}
