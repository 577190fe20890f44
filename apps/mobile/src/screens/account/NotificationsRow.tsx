import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSaveProfile } from '~/api/account';
import { isOffline } from '~/api/errors';
import { IconDisc } from '~/components/LinkRow';
import { SwitchRow } from '~/components/SwitchRow';
import { reportError } from '~/services/crashReports';
import { notifications } from '~/services/notifications';
import { showToast } from '~/store/toast';

export function NotificationsRow({ optIn }: { optIn: boolean }) {
  const { t } = useTranslation();
  const save = useSaveProfile();
  const change = (pushOptIn: boolean) => {
    if (pushOptIn) notifications.ask().catch(reportError);
    save.mutate(
      { pushOptIn },
      { onError: (error) => isOffline(error) && showToast(t('common.noConnection')) }
    );
  };
  return (
    <View className="flex-row items-center gap-3 py-2">
      <IconDisc icon={Bell} />
      <View className="flex-1">
        <SwitchRow
          weight="semibold"
          label={t('account.notifications.title')}
          hint={t('account.notifications.hint')}
          on={save.isPending ? save.variables.pushOptIn === true : optIn}
          onChange={change}
        />
      </View>
    </View>
  );
}
