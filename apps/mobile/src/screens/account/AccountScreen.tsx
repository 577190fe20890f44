import Heart from 'lucide-react-native/icons/heart';
import LogOut from 'lucide-react-native/icons/log-out';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { signOut } from '~/api/account';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { LinkRow } from '~/components/LinkRow';
import { Text } from '~/components/Text';
import { HeroScreen } from '~/layouts/HeroScreen';
import { push } from '~/navigation/navigator';
import { withSignIn } from '~/navigation/signIn';
import { useUser } from '~/store/session';
import { Greeting } from './Greeting';
import { LanguageRow } from './LanguageRow';
import { NotificationsRow } from './NotificationsRow';

const Group = ({ children }: { children: ReactNode }) => (
  <View className="rounded-group bg-surface px-4 py-1">{children}</View>
);

function SignOutRow() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <LinkRow icon={LogOut} label={t('account.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('account.signOutQuestion')}
          message={t('account.signOutHint')}
          onClose={close}>
          <Button label={t('account.signOut')} onPress={signOut} />
          <Button kind="quiet" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <HeroScreen grey tab="Account" pinned={<Greeting />}>
      {user ? (
        <View className="gap-3 p-4">
          <Group>
            <LinkRow icon={Package} label={t('account.orders')} onPress={() => push('Orders')} />
            <LinkRow
              icon={Heart}
              label={t('account.favourites')}
              onPress={() => push('Favourites')}
            />
            <LinkRow
              icon={Store}
              label={t('account.favouriteStores')}
              onPress={() => push('FavouriteStores')}
            />
          </Group>
          <Group>
            <LinkRow
              icon={UserRound}
              label={t('account.profile.title')}
              onPress={() => push('Profile')}
            />
            <NotificationsRow optIn={user.pushOptIn} />
            <LanguageRow />
          </Group>
          <Group>
            <SignOutRow />
            <LinkRow
              icon={Trash}
              label={t('account.deletion.title')}
              onPress={() => push('DeleteData')}
            />
          </Group>
        </View>
      ) : (
        <View className="gap-3 p-4">
          <Group>
            <Text className="pt-3">{t('account.guestHint')}</Text>
            <Button className="my-3" label={t('common.signIn')} onPress={() => withSignIn()} />
          </Group>
          <Group>
            <LanguageRow />
          </Group>
        </View>
      )}
    </HeroScreen>
  );
}
