import { SECTIONS, type Section } from '@kids-store/core';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Heading } from '../Text';

const ICONS = { children: ToyBrick, pets: PawPrint };

interface Props<T> {
  lines: T[];
  small?: boolean;
  children: (line: T) => ReactNode;
}

/** Lines grouped as children's goods and pet goods. */
export function BySection<T extends { section: Section }>({ lines, small, children }: Props<T>) {
  const { t } = useTranslation();
  return SECTIONS.map((section) => {
    const own = lines.filter((line) => line.section === section);
    const title = t(`common.sections.${section}`);
    return (
      own.length > 0 && (
        <View key={section} role="group" aria-label={title} className="gap-2.5">
          <View className="flex-row items-center gap-2">
            <Icon
              icon={ICONS[section]}
              colour={small ? 'muted' : 'accent'}
              size={small ? 16 : 20}
            />
            <Heading size={small ? 'small' : 'body'} tone={small ? 'muted' : 'ink'}>
              {title}
            </Heading>
          </View>
          {own.map(children)}
        </View>
      )
    );
  });
}
