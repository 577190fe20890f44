import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceDialog } from '~/components/ChoiceDialog';
import { LinkRow } from '~/components/LinkRow';
import type { Language } from '~/localization/i18n';
import { useLanguageChoice } from '~/store/language';

/** Each language is named in itself, so that it can be found from the other. */
const NAMES = { ru: 'Русский', en: 'English' };
const CHOICES = [null, 'ru', 'en'] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const chosen = useLanguageChoice((state) => state.language);
  const [open, setOpen] = useState(false);
  const title = t('account.language.title');
  const nameOf = (language: Language | null) =>
    language ? NAMES[language] : t('account.language.phone');
  return (
    <>
      <LinkRow
        icon={Languages}
        label={title}
        detail={nameOf(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={title}
          choices={CHOICES}
          chosen={chosen}
          nameOf={nameOf}
          onChoose={(language) => useLanguageChoice.setState({ language })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
