import { Heading } from '~/components/Text';
import { HeroScreen } from '~/layouts/HeroScreen';

export function AccountScreen() {
  return (
    <HeroScreen tab="Account" pinned={<Heading tone="white">Account</Heading>}>
      {null}
    </HeroScreen>
  );
}
