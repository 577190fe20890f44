import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColours } from '~/theme/colours';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className = '', ...rest }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <View className={`flex-row items-center gap-2.5 rounded-card pl-3.5 ${className}`}>
      <Icon icon={Search} colour="accent" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 text-[16px] text-ink web:outline-none"
        {...rest}
      />
      {rest.value !== '' && (
        <RoundButton
          small
          kind="plain"
          icon={X}
          label={t('catalogue.search.clear')}
          onPress={() => rest.onChangeText('')}
        />
      )}
    </View>
  );
}
