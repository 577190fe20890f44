import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Heading, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

/** A bold title over a row or a grid that reaches the screen's edges. */
export function Shelf({ title, onSeeAll, children }: Props) {
  const { t } = useTranslation();
  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-2 pl-4 pr-3">
        <Heading className="flex-1">{title}</Heading>
        {onSeeAll && (
          <Touchable
            aria-label={`${t('common.seeAll')}: ${title}`}
            onPress={onSeeAll}
            className="flex-row items-center justify-end">
            <Text size="small" tone="accent" weight="semibold">
              {t('common.seeAll')}
            </Text>
            <Icon icon={ChevronRight} colour="accent" size={18} />
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}
