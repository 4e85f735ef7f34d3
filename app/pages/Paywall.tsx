import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorLine } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useCardStyle } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Fill, Stack } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { Group, Row } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/contexts/ThemeContext';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/hooks/useRoutes';
import type { Product } from '@/services/interfaces/billing';
import {
  fetchProducts,
  purchase,
  restorePurchases,
} from '@/store/actions/billing';

const PERIODS = {
  monthly: { name: 'Monthly', per: 'a month' },
  yearly: { name: 'Yearly', per: 'a year' },
};

export function Paywall({ navigation }: ScreenProps<'Paywall'>) {
  const [products, setProducts] = useState<Product[]>([]);
  const [period, setPeriod] = useState<Product['period']>('yearly');
  const listing = useAction();
  const buying = useAction();
  const chosen =
    products.find((product) => product.period === period) ?? products[0];

  const list = () => listing.run(fetchProducts(), setProducts);
  const listOnOpening = useEffectEvent(list);
  useEffect(() => void listOnOpening(), []);

  // A purchase can complete after Close; it counts, and must not close another page.
  const close = () => navigation.isFocused() && navigation.goBack();

  return (
    <Screen
      testID="paywall"
      closeID="close-paywall"
      title="Kettletime Pro"
      footer={
        <>
          <ErrorLine
            testID="paywall-error"
            text={listing.error ?? buying.error}
          />
          {listing.error ? (
            <Button testID="paywall-retry" label="Try again" onPress={list} />
          ) : (
            <Button
              testID="buy"
              label={
                chosen
                  ? `Buy for ${chosen.price} ${PERIODS[chosen.period].per}`
                  : 'Buy'
              }
              busy={buying.busy}
              disabled={!chosen}
              onPress={() => chosen && buying.run(purchase(chosen.id), close)}
            />
          )}
          <Button
            testID="restore"
            kind="plain"
            label="Restore purchases"
            onPress={() => buying.run(restorePurchases(), close)}
          />
        </>
      }
    >
      <Text variant="title">Every break, on time</Text>
      <Group>
        <Row
          icon="coffee"
          tone="comfort"
          title="More than one break"
          detail="Each with its own alerts, in shifts and templates"
        />
        <Row
          icon="zap"
          tone="meal"
          title="Auto-schedule"
          detail="Spread breaks evenly, and again when the day slips"
        />
      </Group>
      {listing.busy && (
        <ActivityIndicator aria-label="Loading prices" size="large" />
      )}
      {products.length > 0 && (
        <Stack role="radiogroup" aria-label="Plan">
          {products.map((product) => (
            <Offer
              key={product.id}
              product={product}
              checked={product === chosen}
              onPress={() => setPeriod(product.period)}
            />
          ))}
        </Stack>
      )}
      <Text variant="small" muted centred>
        Renews until you cancel. If Pro ends, saved shifts keep their breaks and
        alerts. Everything else in Kettletime is free.
      </Text>
    </Screen>
  );
}

function Offer({
  product,
  checked,
  onPress,
}: {
  product: Product;
  checked: boolean;
  onPress(): void;
}) {
  const { accent } = useColors();
  const { name, per } = PERIODS[product.period];
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      testID={`product-${product.period}`}
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.offer,
        checked && { borderColor: accent.text, backgroundColor: accent.tint },
      ]}
    >
      <Icon
        name={checked ? 'check-circle' : 'circle'}
        tone={checked ? 'accent' : 'neutral'}
      />
      <Fill>
        <Text variant="strong">{name}</Text>
        <Text variant="small" muted>{`${product.price} ${per}`}</Text>
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    paddingVertical: 12,
  },
});
