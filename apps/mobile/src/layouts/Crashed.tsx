import Wrench from 'lucide-react-native/icons/wrench';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';

/** Takes the app's place when a screen fails to draw. */
export function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Wrench} title={t('common.failed')} hint={t('common.crashedHint')}>
      <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}
