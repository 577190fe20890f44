import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColours } from '~/theme/colours';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, hint, className = '', ...rest }: Props) {
  const colours = useColours();
  return (
    <View className={`gap-1 ${className}`}>
      <Text size="small" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colours.muted}
        className={`min-h-12 rounded-field border bg-surface px-3 py-2 text-[16px] text-ink ${error ? 'border-accent' : 'border-edge'}`}
        {...rest}
      />
      {Boolean(error ?? hint) && (
        <Text size="small" tone={error ? 'accent' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}
