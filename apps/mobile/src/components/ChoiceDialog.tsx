import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { OptionRow } from './OptionRow';

interface Props<T> {
  title: string;
  choices: readonly T[];
  chosen: T;
  nameOf: (choice: T) => string;
  onChoose: (choice: T) => void;
  onClose: () => void;
}

/** One choice of a few. Choosing closes it. */
export function ChoiceDialog<T>({ title, choices, chosen, nameOf, onChoose, onClose }: Props<T>) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {choices.map((choice) => (
          <OptionRow
            key={String(choice)}
            role="radio"
            label={nameOf(choice)}
            on={choice === chosen}
            onPress={() => {
              onChoose(choice);
              onClose();
            }}
          />
        ))}
      </View>
      <Button kind="soft" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
