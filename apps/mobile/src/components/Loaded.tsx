import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus, isOffline } from '~/api/errors';
import { openTab } from '~/navigation/navigator';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { RowsSkeleton } from './Skeleton';

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  if (hasStatus(error, 404) || hasStatus(error, 400)) {
    return (
      <EmptyState icon={SearchX} title={t('common.notFound')} hint={t('common.notFoundHint')}>
        <Button label={t('common.toHome')} onPress={() => openTab('Home')} />
      </EmptyState>
    );
  }
  const cause = isOffline(error) ? 'noConnection' : 'failed';
  return (
    <EmptyState
      icon={isOffline(error) ? WifiOff : CloudAlert}
      title={t(`common.${cause}`)}
      hint={t(`common.${cause}Hint`)}>
      <Button kind="second" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface Props<T> {
  query: { data: T | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** A query's data once there is any; until then its skeleton, or its failure with a way on. */
export function Loaded<T>({ query, skeleton = <RowsSkeleton />, children }: Props<T>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return skeleton;
  return <Failure error={query.error} onRetry={() => query.refetch()} />;
}
