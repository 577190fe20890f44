import { address as addressSchema, type Order } from '@kids-store/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { Chip } from '~/components/Chip';
import { Field } from '~/components/Field';
import { Card } from '~/components/ordering/Card';
import { AddressLines, useStreetLine } from '~/components/ordering/Destination';
import { FreeCourier } from '~/components/ordering/FreeCourier';
import { ADDRESS_FIELDS, editDraft, type AddressField } from '~/store/checkout';
import { Chosen } from './Chosen';
import { addressKey, earlierAddresses } from './draft';
import type { CheckoutForm } from './useCheckoutForm';

const HINTS: Record<AddressField, TextInputProps> = {
  city: { textContentType: 'addressCity', autoComplete: 'postal-address-locality' },
  street: { textContentType: 'streetAddressLine1', autoComplete: 'address-line1' },
  house: { autoComplete: 'off', autoCapitalize: 'none' },
  flat: { textContentType: 'streetAddressLine2', autoComplete: 'address-line2' },
  comment: { autoComplete: 'off', enterKeyHint: 'done', submitBehavior: 'blurAndSubmit' },
};

function AddressFields({ form: { draft, wrong } }: { form: CheckoutForm }) {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  const errorOf = (name: AddressField) => {
    const schema = addressSchema.shape[name];
    if (draft.address[name].trim() === '') return t('checkout.required');
    const tooLong = schema.safeParse(draft.address[name]).error?.issues[0]?.code === 'too_big';
    return t(tooLong ? 'checkout.tooLong' : 'checkout.checkField');
  };
  return (
    <View className="flex-row flex-wrap gap-3">
      {ADDRESS_FIELDS.map((name, i) => (
        <Field
          key={name}
          ref={(input) => void (inputs.current[i] = input)}
          label={t(`checkout.fields.${name}`)}
          value={draft.address[name]}
          error={wrong.includes(name) ? errorOf(name) : undefined}
          onChangeText={(text) => editDraft({ address: { ...draft.address, [name]: text } })}
          onSubmitEditing={() => inputs.current[i + 1]?.focus()}
          enterKeyHint="next"
          submitBehavior="submit"
          className={name === 'house' || name === 'flat' ? 'w-2/5 grow' : 'w-full'}
          {...HINTS[name]}
        />
      ))}
    </View>
  );
}

export function CourierStep({ form, orders }: { form: CheckoutForm; orders: Order[] }) {
  const { t } = useTranslation();
  const streetLine = useStreetLine();
  const { address } = form.draft;
  const earlier = earlierAddresses(orders);
  const others = earlier.filter((one) => addressKey(one) !== addressKey(address));
  const [editing, setEditing] = useState(others.length === earlier.length);
  const faulty = ADDRESS_FIELDS.some((name) => form.wrong.includes(name));
  if (faulty && !editing) setEditing(true);
  return (
    <Card icon={MapPin} title={t('checkout.address')}>
      {editing ? (
        <AddressFields form={form} />
      ) : (
        <Chosen label={t('checkout.changeAddress')} onChange={() => setEditing(true)}>
          <AddressLines address={address} />
        </Chosen>
      )}
      {others.length > 0 && (
        <View
          role="group"
          aria-label={t('checkout.earlier')}
          className="flex-row flex-wrap gap-x-2">
          {others.map((one) => (
            <Chip
              key={addressKey(one)}
              kind="grey"
              icon={MapPin}
              label={`${one.city}, ${streetLine(one)}`}
              onPress={() => editDraft({ address: one })}
            />
          ))}
        </View>
      )}
      <FreeCourier goods={form.totals.goods} />
    </Card>
  );
}
