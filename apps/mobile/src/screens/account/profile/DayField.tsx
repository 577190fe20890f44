import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useFormat } from '~/localization/format';
import { dayOf, momentOf, type DayFieldProps } from './days';

/** Where the wheels start for a parent who has given no date. */
const LIKELY_DAY = '1995-01-01';
const EARLIEST = momentOf('1900-01-01');

export function DayField({ label, value, onChange }: DayFieldProps) {
  const { t } = useTranslation();
  const { day, locale } = useFormat();
  const [picking, setPicking] = useState<{ draft: Date; today: Date }>();
  const shown = value ? day(value, { year: 'numeric' }) : t('account.profile.chooseDate');
  const close = () => setPicking(undefined);
  const choose = (date: Date) => {
    close();
    onChange(dayOf(date));
  };
  const open = () => {
    Keyboard.dismiss();
    setPicking({ draft: momentOf(value || LIKELY_DAY), today: new Date() });
  };

  // Android's picker is a dialog of its own, and iOS's is a view.
  const ownDialog = Platform.OS === 'android';
  const picker = picking && (
    <DateTimePicker
      display="spinner"
      locale={locale}
      value={picking.draft}
      minimumDate={EARLIEST}
      maximumDate={picking.today}
      onValueChange={(_, draft) => (ownDialog ? choose(draft) : setPicking({ ...picking, draft }))}
      onDismiss={close}
    />
  );
  return (
    <>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        className="min-h-12 flex-row items-center gap-2 rounded-field border border-edge px-3 py-2">
        <Text tone={value ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon icon={Calendar} colour="muted" />
      </Touchable>
      {ownDialog && picker}
      {!ownDialog && picking && (
        <Dialog title={label} onClose={close}>
          {picker}
          <Button label={t('account.profile.done')} onPress={() => choose(picking.draft)} />
          <Button kind="quiet" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
