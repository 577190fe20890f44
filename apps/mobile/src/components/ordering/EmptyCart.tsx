import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { Body } from '~/layouts/Body';
import { openTab } from '~/navigation/navigator';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function EmptyCart() {
  const { t } = useTranslation();
  return (
    <Body>
      <EmptyState icon={ShoppingCart} title={t('cart.empty')} hint={t('cart.emptyHint')}>
        <Button label={t('common.toCatalogue')} onPress={() => openTab('Catalogue')} />
      </EmptyState>
    </Body>
  );
}
