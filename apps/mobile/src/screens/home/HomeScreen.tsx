import { Heading } from '~/components/Text';
import { HeroScreen } from '~/layouts/HeroScreen';

export function HomeScreen() {
  return (
    <HeroScreen tab="Home" pinned={<Heading tone="white">Home</Heading>}>
      {null}
    </HeroScreen>
  );
}
