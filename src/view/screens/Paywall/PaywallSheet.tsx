import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Notice } from '../../../design-system/components/Notice';
import { Sheet } from '../../../design-system/components/Sheet';
import { Txt } from '../../../design-system/components/Txt';
import { flow } from '../../../design-system/layout';
import { usePaywallAnswer } from '../../../hooks/usePaywall';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectPremium } from '../../../shared/redux/session/settingsSlice';
import { billing } from '../../../shared/services/billing/billing';
import { DemoStore } from './DemoStore';
import { PageLinks } from './PageLinks';
import { FreePlan, Offer } from './PlanCards';
import { StoreNotice } from './StoreNotice';
import { useStoreVisit } from './useStoreVisit';

/** The store's price: undefined while it is being asked, and null if it did not answer. */
function usePrice() {
  const [price, setPrice] = useState<string | null>();
  const ask = useCallback(() => {
    setPrice(undefined);
    billing.getPrice().then(setPrice, () => setPrice(null));
  }, []);
  useEffect(ask, [ask]);
  return { price, ask };
}

export function PaywallSheet({ navigation, route }: ScreenProps<'Paywall'>) {
  const { reason, saved } = route.params;
  const premium = useAppSelector(selectPremium);
  const { price, ask } = usePrice();
  const { visit, busy, outcome, forget } = useStoreVisit();
  const close = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  // However Premium starts, the seller goes back to what they were doing.
  const [openedFree] = useState(!premium);
  useEffect(() => {
    if (openedFree && premium) close();
  }, [openedFree, premium, close]);
  usePaywallAnswer();

  function retry() {
    forget();
    ask();
  }

  const footer = (
    <>
      <StoreNotice outcome={outcome ?? (price === null ? 'unavailable' : undefined)} />
      <View style={flow.wrap}>
        <Button
          label="Restore"
          variant="outline"
          busy={busy === 'restore'}
          onPress={() => visit('restore')}
          style={flow.grow}
        />
        {price === null ? (
          <Button label="Retry" variant="gold" onPress={retry} style={styles.major} />
        ) : (
          <Button
            label="Subscribe"
            variant="gold"
            busy={price === undefined || busy === 'subscribe'}
            onPress={() => visit('subscribe')}
            style={styles.major}
          />
        )}
      </View>
    </>
  );

  return (
    <Sheet title="Premium" onClose={close} footer={!premium && footer}>
      {saved !== undefined && <Notice tone="success" message={saved} />}
      <Offer
        reason={reason}
        premium={premium}
        price={price ? `${price} a month${billing.demo ? ' (demo)' : ''}` : 'Monthly subscription'}
      />
      {!premium && <FreePlan {...route.params} />}
      <View>
        <Txt type="small" shade="inkSoft" align="center">
          Premium is charged to your store account and renews every month until you cancel it in the
          store, at least 24 hours before the month ends. Your records stay if it ends.
        </Txt>
        <PageLinks />
      </View>
      {billing.demo && <DemoStore demo={billing.demo} premium={premium} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  major: { flexGrow: 4 },
});
