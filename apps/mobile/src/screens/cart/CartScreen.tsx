import { Heading } from '~/components/Text';
import { HeroScreen } from '~/layouts/HeroScreen';

export function CartScreen() {
  return (
    <HeroScreen tab="Cart" pinned={<Heading tone="white">Cart</Heading>}>
      {null}
    </HeroScreen>
  );
}
