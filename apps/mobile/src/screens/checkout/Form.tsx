import { formatPhone, normalisePhone, PAYMENTS, toRoubles } from '@kids-store/core';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Field } from '~/components/Field';
import { BySection } from '~/components/ordering/BySection';
import { Card } from '~/components/ordering/Card';
import { LineNotices } from '~/components/ordering/LineNotices';
import { LineSummary } from '~/components/ordering/LineSummary';
import { inRoubles, Sums } from '~/components/ordering/Sums';
import { TotalBar } from '~/components/ordering/TotalBar';
import { Body, Reveal } from '~/layouts/Body';
import { Screen } from '~/layouts/Screen';
import { TitleBar } from '~/layouts/TitleBar';
import { ADDRESS_FIELDS, editDraft } from '~/store/checkout';
import { useOnline } from '~/store/connection';
import { CourierStep } from './CourierStep';
import { MethodTiles } from './MethodTiles';
import { Refusal, Shortage } from './Obstacles';
import { PlaceStep } from './PlaceStep';
import { PointsStep } from './PointsStep';
import { PriceQuestion } from './PriceQuestion';
import { Tile } from './Tile';
import { useCheckoutForm, type CheckoutData, type CheckoutForm } from './useCheckoutForm';

const PAYMENT_ICONS = { cash: Banknote, card: CreditCard };

function PhoneStep({ form: { draft, wrong } }: { form: CheckoutForm }) {
  const { t } = useTranslation();
  const tidy = () => {
    const phone = formatPhone(normalisePhone(draft.phone) ?? draft.phone);
    if (phone !== draft.phone) editDraft({ phone });
  };
  return (
    <Card>
      <Field
        label={t('checkout.phone')}
        placeholder="+7 900 000-00-00"
        inputMode="tel"
        autoComplete="tel"
        textContentType="telephoneNumber"
        value={draft.phone}
        error={wrong.includes('phone') ? t('checkout.badPhone') : undefined}
        onChangeText={(phone) => editDraft({ phone })}
        onBlur={tidy}
      />
    </Card>
  );
}

function PaymentStep({ form }: { form: CheckoutForm }) {
  const { t } = useTranslation();
  return (
    <Card icon={Wallet} title={t('checkout.payment')}>
      <View role="radiogroup" aria-label={t('checkout.payment')} className="flex-row gap-2">
        {PAYMENTS.map((payment) => (
          <Tile
            key={payment}
            icon={PAYMENT_ICONS[payment]}
            label={t(`checkout.payments.${payment}`)}
            on={payment === form.draft.payment}
            onPress={() => editDraft({ payment })}
          />
        ))}
      </View>
    </Card>
  );
}

export function Form(data: CheckoutData) {
  const { t } = useTranslation();
  const online = useOnline();
  const form = useCheckoutForm(data);
  const { draft, totals, outcome, sending, stoppedBy } = form;
  const footer = (
    <>
      <Refusal form={form} />
      <TotalBar label={t('checkout.toPay')} total={toRoubles(totals.total)}>
        <Button
          label={online ? t('checkout.place') : t('common.noConnection')}
          busy={sending}
          disabled={!online}
          onPress={form.submit}
        />
      </TotalBar>
    </>
  );
  return (
    <Screen header={<TitleBar title={t('checkout.title')} />} footer={footer}>
      <Body
        contentContainerClassName={`gap-3 px-4 pb-4 pt-1 ${sending ? 'pointer-events-none' : ''}`}>
        <MethodTiles form={form} options={data.options} />
        <Shortage form={form} />
        <Reveal on={stoppedBy('storeId', ...ADDRESS_FIELDS)}>
          {draft.method === 'courier' ? (
            <CourierStep form={form} orders={data.orders} />
          ) : (
            <PlaceStep form={form} kind={draft.method} />
          )}
        </Reveal>
        <Reveal on={stoppedBy('phone')}>
          <PhoneStep form={form} />
        </Reveal>
        <Reveal on={outcome?.kind === 'bonusLimit' && outcome}>
          <PointsStep form={form} balance={data.balance} />
        </Reveal>
        <PaymentStep form={form} />
        <Card icon={ReceiptText} title={t('checkout.summary')}>
          <BySection small lines={data.lines}>
            {(line) => (
              <Reveal key={line.variantId} on={stoppedBy(line.variantId)}>
                <LineSummary line={line} />
                <LineNotices line={line} available={form.available.get(line.variantId)} />
              </Reveal>
            )}
          </BySection>
          <Sums figures={inRoubles(totals)} />
        </Card>
      </Body>
      {form.priceQuestion && <PriceQuestion lines={data.lines} {...form.priceQuestion} />}
    </Screen>
  );
}
