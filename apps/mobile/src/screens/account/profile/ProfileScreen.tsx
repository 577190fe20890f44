import type { User } from '@kids-store/core';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { isOffline } from '~/api/errors';
import { Button } from '~/components/Button';
import { Field } from '~/components/Field';
import { RoundButton } from '~/components/RoundButton';
import { Text } from '~/components/Text';
import { Body } from '~/layouts/Body';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { i18n } from '~/localization/i18n';
import { goBack } from '~/navigation/navigator';
import { useUser } from '~/store/session';
import { showToast } from '~/store/toast';
import { ChildYears } from './ChildYears';
import { DayField } from './DayField';
import { LeaveGuard } from './LeaveGuard';
import { useProfileForm, type ProfileControl } from './useProfileForm';

const KEYPADS = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  phone: { autoComplete: 'tel', inputMode: 'tel', placeholder: '+7 900 000-00-00' },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
} satisfies Record<string, TextInputProps>;

function TextRow({ control, name }: { control: ProfileControl; name: keyof typeof KEYPADS }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      label={t(`account.profile.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCorrect={false}
      error={fieldState.invalid ? t(`account.profile.errors.${name}`) : undefined}
      {...KEYPADS[name]}
    />
  );
}

function BirthDateRow({ control }: { control: ProfileControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const label = t('account.profile.birthDate');
  return (
    <View className="gap-1">
      <Text size="small" tone="muted" aria-hidden>
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <DayField label={label} value={field.value} onChange={field.onChange} />
        </View>
        {field.value !== '' && (
          <RoundButton
            kind="plain"
            icon={X}
            label={t('account.profile.clearDate')}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
      {fieldState.invalid && (
        <Text role="alert" size="small" tone="accent">
          {t('account.profile.errors.birthDate')}
        </Text>
      )}
    </View>
  );
}

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const { control, submit, save, edited } = useProfileForm(user);
  const saved = save.isSuccess;
  useEffect(() => {
    if (!saved) return;
    showToast(i18n.t('account.profile.saved'));
    goBack();
  }, [saved]);

  const footer = (
    <>
      {save.isError && (
        <Text role="alert" size="small" tone="accent" className="text-center">
          {t(
            isOffline(save.error) ? 'account.profile.notSavedOffline' : 'account.profile.notSaved'
          )}
        </Text>
      )}
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={edited ? () => submit() : goBack}
      />
    </>
  );
  return (
    <Screen header={<TitleBar title={t('account.profile.title')} />} footer={footer}>
      <Body>
        <TextRow control={control} name="name" />
        <TextRow control={control} name="phone" />
        <TextRow control={control} name="email" />
        <BirthDateRow control={control} />
        <ChildYears control={control} />
      </Body>
      <LeaveGuard unsaved={edited && !saved} />
    </Screen>
  );
}

export function ProfileScreen() {
  const user = useUser();
  return user && <ProfileForm user={user} />;
}
