import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { CardArt } from '~/components/CardArt';
import { Fact } from '~/components/Fact';
import { Heading, Text } from '~/components/Text';
import { Body } from '~/layouts/Body';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { goBack } from '~/navigation/navigator';
import { takeActionAfterSignIn } from '~/navigation/signIn';
import { useSessionExpired, useSignedIn } from '~/store/session';
import { useSignIn } from './useSignIn';

function GoogleButton() {
  const { t } = useTranslation();
  const { demo, start, busy, problem } = useSignIn();
  return (
    <>
      {problem && (
        <Text role="alert" size="small" tone="accent" className="text-center">
          {t(`account.signIn.${problem}`)}
        </Text>
      )}
      {demo && (
        <Text size="small" tone="muted" className="text-center">
          {t('account.signIn.demo')}
        </Text>
      )}
      <Button label={t('account.signIn.google')} busy={busy} onPress={start} />
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const reason = useSessionExpired() ? 'expired' : 'welcome';
  return (
    <Screen header={<TitleBar title={t('account.signIn.title')} />} footer={<GoogleButton />}>
      <Body tabIndex={0} contentContainerClassName="grow justify-center gap-6 px-6 py-4">
        <CardArt />
        <View className="gap-2">
          <Heading size="large" className="text-center">
            {t(`account.signIn.${reason}`)}
          </Heading>
          <Text tone="muted" className="text-center">
            {t(`account.signIn.${reason}Hint`)}
          </Text>
        </View>
        <View className="gap-3">
          <Fact icon={Package}>{t('account.signIn.perks.orders')}</Fact>
          <Fact icon={Gift}>{t('account.signIn.perks.points')}</Fact>
          <Fact icon={Heart}>{t('account.signIn.perks.favourites')}</Fact>
        </View>
      </Body>
    </Screen>
  );
}

/** Sign-in opened over another screen: it returns there, and finishes what the guest had begun. */
export function PushedSignInScreen() {
  const signedIn = useSignedIn();
  useEffect(() => {
    if (!signedIn) return;
    const action = takeActionAfterSignIn();
    goBack();
    action?.();
  }, [signedIn]);
  useEffect(() => () => void takeActionAfterSignIn(), []);
  return <SignInScreen />;
}
