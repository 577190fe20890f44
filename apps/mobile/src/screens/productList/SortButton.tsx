import { SORTS } from '@kids-store/core';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { OptionRow } from './OptionRow';
import type { ProductList } from './useProductList';

export function SortButton({ list }: { list: ProductList }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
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
        <Dialog title={title} onClose={close}>
          <View role="radiogroup" aria-label={title}>
            {sorts.map((sort) => (
              <OptionRow
                key={sort}
                role="radio"
                label={t(`catalogue.sort.${sort}`)}
                on={sort === current}
                onPress={() => {
                  list.change({ sort: sort === 'relevance' ? undefined : sort });
                  close();
                }}
              />
            ))}
          </View>
          <Button kind="soft" label={t('common.close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
