import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '~/components/Chip';
import { push } from '~/navigation/navigator';
import { withSignIn } from '~/navigation/signIn';
import { useSession } from '~/store/session';
import { SWITCHES, useAppliedFilters } from './useAppliedFilters';
import type { ProductList } from './useProductList';

export function Toolbar({ list, onOpenSheet }: { list: ProductList; onOpenSheet: () => void }) {
  const { t } = useTranslation();
  const applied = useAppliedFilters(list).values.length;

  function flip(name: (typeof SWITCHES)[number]) {
    const on = !list.filters[name];
    if (!on || name !== 'myStores') return list.change({ [name]: on || undefined });
    withSignIn(() => {
      // The switch takes effect once there is a store to filter by.
      list.change({ myStores: true });
      if (!useSession.getState().user?.favouriteStoreIds.length) push('FavouriteStores');
    });
  }

  const title = t('catalogue.filters.title');
  return (
    <ChipRow>
      <Chip
        kind="navy"
        icon={SlidersHorizontal}
        label={applied > 0 ? `${title} · ${applied}` : title}
        onPress={onOpenSheet}
      />
      {SWITCHES.map((name) => (
        <Chip
          key={name}
          label={t(`catalogue.filters.${name}`)}
          on={Boolean(list.filters[name])}
          onPress={() => flip(name)}
        />
      ))}
    </ChipRow>
  );
}
