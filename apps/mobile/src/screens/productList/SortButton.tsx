import { SORTS } from '@kids-store/core';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceDialog } from '~/components/ChoiceDialog';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import type { ProductList } from './useProductList';

export function SortButton({ list }: { list: ProductList }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const sorts = list.scope.q ? (['relevance', ...SORTS] as const) : SORTS;
  const current = list.filters.sort ?? sorts[0];
  const title = t('catalogue.sort.title');
  const name = t(`catalogue.sort.${current}`);
  return (
    <>
      <Touchable
        aria-label={`${title}: ${name}`}
        onPress={() => setOpen(true)}
        className="shrink flex-row items-center gap-1.5">
        <Icon icon={ArrowDownUp} colour="accent" size={16} />
        <Text size="small" weight="semibold" className="shrink">
          {name}
        </Text>
      </Touchable>
      {open && (
        <ChoiceDialog
          title={title}
          choices={sorts}
          chosen={current}
          nameOf={(sort) => t(`catalogue.sort.${sort}`)}
          onChoose={(sort) => list.change({ sort: sort === 'relevance' ? undefined : sort })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
