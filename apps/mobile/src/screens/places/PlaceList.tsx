import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { Heading } from '~/components/Text';
import type { Listed } from './arrange';

export type Row = Listed | string;

interface Props extends Pick<FlashListProps<Row>, 'onLoad'> {
  ref?: Ref<FlashListRef<Row>>;
  rows: Row[];
  onShowAll: () => void;
  children: (place: Listed) => ReactElement;
}

const UNANCHORED = { disabled: true };
const keyOf = (row: Row) => (typeof row === 'string' ? row : row.id);
const typeOf = (row: Row) => typeof row;

/** Places under their headings. Only the rows in view are drawn. */
export function PlaceList({ rows, onShowAll, children, ...rest }: Props) {
  const { t } = useTranslation();
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={UNANCHORED}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Heading size="small" tone="muted" className="px-4 pb-2 pt-1">
            {item}
          </Heading>
        ) : (
          children(item)
        )
      }
      ListEmptyComponent={
        <EmptyState icon={MapPinOff} title={t('places.none')} hint={t('places.noneHint')}>
          <Button kind="soft" label={t('places.showAll')} onPress={onShowAll} />
        </EmptyState>
      }
      {...rest}
    />
  );
}
