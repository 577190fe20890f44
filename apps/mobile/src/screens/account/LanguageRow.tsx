import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { LinkRow } from '~/components/LinkRow';
import type { Language } from '~/localization/i18n';
import { OptionRow } from '~/screens/productList/OptionRow';
import { useLanguageChoice } from '~/store/language';

/** Each language is named in itself, so that it can be found from the other. */
const NAMES = { ru: 'Русский', en: 'English' };
const CHOICES = [null, 'ru', 'en'] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const chosen = useLanguageChoice((state) => state.language);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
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
        <Dialog title={title} onClose={close}>
          <View role="radiogroup" aria-label={title}>
            {CHOICES.map((language) => (
              <OptionRow
                key={language}
                role="radio"
                label={nameOf(language)}
                on={language === chosen}
                onPress={() => {
                  useLanguageChoice.setState({ language });
                  close();
                }}
              />
            ))}
          </View>
          <Button kind="soft" label={t('common.close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
