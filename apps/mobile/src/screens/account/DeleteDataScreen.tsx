import type { previewDeletion, RouteReply } from '@kids-store/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import Coins from 'lucide-react-native/icons/coins';
import PackageX from 'lucide-react-native/icons/package-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteMyData, deletionQuery } from '~/api/account';
import { isOffline } from '~/api/errors';
import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { Loaded } from '~/components/Loaded';
import { Fact } from '~/components/Fact';
import { Heading, Text } from '~/components/Text';
import { Body } from '~/layouts/Body';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { goBack, openTab } from '~/navigation/navigator';
import { showToast } from '~/store/toast';

function Consequences({ pointsLost, ...orders }: RouteReply<typeof previewDeletion>) {
  const { t } = useTranslation();
  const cancelled = orders.cancelledOrderNumbers.join(', ');
  const continuing = orders.continuingOrderNumbers.join(', ');
  return (
    <Body tabIndex={0}>
      <View className="mb-2 items-center gap-1 rounded-group bg-blush p-4">
        <Icon icon={TriangleAlert} colour="accent" size={36} />
        <Heading tone="accent" className="text-center">
          {t('account.deletion.warning')}
        </Heading>
        <Text size="small" className="text-center">
          {t('account.deletion.warningHint')}
        </Text>
      </View>
      <Fact icon={Coins}>
        {pointsLost > 0
          ? t('account.deletion.points', { count: pointsLost })
          : t('account.deletion.noPoints')}
      </Fact>
      {cancelled !== '' && (
        <Fact icon={PackageX}>{t('account.deletion.cancelled', { numbers: cancelled })}</Fact>
      )}
      {continuing !== '' && (
        <Fact icon={Truck}>{t('account.deletion.continuing', { numbers: continuing })}</Fact>
      )}
      <Fact icon={UserRoundX}>{t('account.deletion.profile')}</Fact>
      <Fact icon={Archive}>{t('account.deletion.history')}</Fact>
    </Body>
  );
}

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const preview = useQuery(deletionQuery);
  const deletion = useMutation({
    mutationFn: deleteMyData,
    onSuccess() {
      openTab('Account');
      showToast(t('account.deletion.done'));
    },
  });
  const footer = preview.data && (
    <>
      {isOffline(deletion.error) && (
        <Text role="alert" size="small" tone="accent" className="text-center">
          {t('account.deletion.failed')}
        </Text>
      )}
      <Button
        label={t('account.deletion.confirm')}
        busy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button kind="second" label={t('account.deletion.keep')} onPress={goBack} />
    </>
  );
  return (
    <Screen header={<TitleBar title={t('account.deletion.title')} />} footer={footer}>
      <Loaded query={preview}>{(data) => <Consequences {...data} />}</Loaded>
    </Screen>
  );
}
