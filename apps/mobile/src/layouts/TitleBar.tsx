import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '~/components/RoundButton';
import { Heading } from '~/components/Text';
import { goBack } from '~/navigation/navigator';

export function BackButton({ kind }: { kind?: 'outline' | 'raised' }) {
  const { t } = useTranslation();
  return <RoundButton kind={kind} icon={ChevronLeft} label={t('common.back')} onPress={goBack} />;
}

interface Props {
  title: string;
  /** False on a tab's own screen. */
  back?: boolean;
  action?: ReactNode;
}

export function TitleBar({ title, back = true, action }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-3.5 pb-2" style={{ paddingTop: top + 8 }}>
      <View className="min-h-11 min-w-11">{back && <BackButton />}</View>
      <Heading numberOfLines={2} className="flex-1 text-center">
        {title}
      </Heading>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
