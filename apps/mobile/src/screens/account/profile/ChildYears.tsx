import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Field } from '~/components/Field';
import { RoundButton } from '~/components/RoundButton';
import { Heading } from '~/components/Text';
import { isYearValid, type ProfileControl } from './useProfileForm';

const MOST_CHILDREN = 20;

export function ChildYears({ control }: { control: ProfileControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'childBirthYears' });
  const { value: years, onChange, onBlur } = field;
  const error = t('account.profile.errors.childBirthYears', {
    latest: new Date().getFullYear() + 1,
  });
  return (
    <View className="mt-2 gap-3">
      <Heading>{t('account.profile.children')}</Heading>
      {years.map((year, i) => (
        <View key={i} className="flex-row items-start gap-1">
          <Field
            className="flex-1"
            label={t('account.profile.childYear', { number: i + 1 })}
            value={year}
            onChangeText={(typed) => onChange(years.map((old, at) => (at === i ? typed : old)))}
            onBlur={onBlur}
            autoFocus={year === ''}
            inputMode="numeric"
            maxLength={4}
            error={fieldState.invalid && !isYearValid(year) ? error : undefined}
          />
          <RoundButton
            kind="plain"
            icon={X}
            className="mt-6"
            label={t('account.profile.removeChild', { number: i + 1 })}
            onPress={() => onChange(years.filter((_, at) => at !== i))}
          />
        </View>
      ))}
      {years.length < MOST_CHILDREN && (
        <Button
          kind="soft"
          icon={Plus}
          label={t('account.profile.addChild')}
          onPress={() => onChange([...years, ''])}
        />
      )}
    </View>
  );
}
