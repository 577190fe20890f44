import type { Address, Store } from '@kids-store/core';
import Package from 'lucide-react-native/icons/package';
import StoreIcon from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../Text';

export const METHOD_ICONS = { courier: Truck, store: StoreIcon, pickupPoint: Package };

export function useStreetLine() {
  const { t } = useTranslation();
  return ({ street, house, flat }: Address) =>
    [street, house, flat && t('checkout.flat', { flat })].filter(Boolean).join(', ');
}

interface Props {
  title: string;
  details: (string | null | undefined)[];
  dim?: boolean;
}

const Lines = ({ title, details, dim }: Props) => (
  <View className="gap-0.5">
    <Text weight="semibold" tone={dim ? 'muted' : 'ink'}>
      {title}
    </Text>
    {details.filter(Boolean).map((detail, i) => (
      <Text key={i} size="small" tone="muted">
        {detail}
      </Text>
    ))}
  </View>
);

export const AddressLines = ({ address }: { address: Address }) => (
  <Lines title={useStreetLine()(address)} details={[address.city, address.comment]} />
);

export function PlaceLines({ place, dim }: { place: Store; dim?: boolean }) {
  const where = [place.city, place.address].filter(Boolean).join(', ');
  return <Lines title={place.name} details={[where, place.openHours]} dim={dim} />;
}
