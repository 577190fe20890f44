import { Heading } from '~/components/Text';
import { HeroScreen } from '~/layouts/HeroScreen';

export function BonusCardScreen() {
  return (
    <HeroScreen tab="BonusCard" pinned={<Heading tone="white">BonusCard</Heading>}>
      {null}
    </HeroScreen>
  );
}
