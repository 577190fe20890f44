import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';

export function EmptyShop({ onRefresh }: { onRefresh: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={PackageOpen}
      title={t('catalogue.emptyShop')}
      hint={t('catalogue.emptyShopHint')}>
      <Button kind="second" label={t('catalogue.refresh')} onPress={() => onRefresh()} />
    </EmptyState>
  );
}
