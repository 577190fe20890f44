import { Heading } from '~/components/Text';
import { HeroScreen } from '~/layouts/HeroScreen';

export function CatalogueScreen() {
  return (
    <HeroScreen tab="Catalogue" pinned={<Heading tone="white">Catalogue</Heading>}>
      {null}
    </HeroScreen>
  );
}
