import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';

/** Asks before a screen with unsaved text closes, whichever way the shopper leaves. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);

  if (!leaving) return null;
  const stay = () => setLeaving(undefined);
  return (
    <Dialog
      title={t('account.profile.leaveQuestion')}
      message={t('account.profile.leaveHint')}
      onClose={stay}>
      <Button label={t('account.profile.stay')} onPress={stay} />
      <Button
        kind="quiet"
        label={t('account.profile.leave')}
        onPress={() => {
          stay();
          navigation.dispatch(leaving);
        }}
      />
    </Dialog>
  );
}
