import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { ProductShelf } from '~/components/product/ProductShelf';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { openTab } from '~/navigation/navigator';
import { RunningPromotions } from './RunningPromotions';

export function PromotionsScreen() {
  const { t } = useTranslation();
  const none = (
    <EmptyState icon={BadgePercent} title={t('promotions.none')} hint={t('promotions.noneHint')}>
      <Button label={t('common.toCatalogue')} onPress={() => openTab('Catalogue')} />
    </EmptyState>
  );
  return (
    <Screen tab="Home" header={<TitleBar title={t('promotions.title')} />}>
      <ScrollView contentContainerClassName="grow gap-3 pb-4 pt-1">
        <RunningPromotions none={none} />
        <ProductShelf title={t('promotions.onSale')} query={{ onSale: true }} />
      </ScrollView>
    </Screen>
  );
}
