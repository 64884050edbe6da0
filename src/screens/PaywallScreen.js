import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/base/AppText';
import Banner from '../components/base/Banner';
import Button from '../components/base/Button';
import Card from '../components/base/Card';
import Icon from '../components/base/Icon';
import Page from '../components/base/Page';
import Screen from '../components/base/Screen';
import TestStoreControls from '../components/TestStoreControls';
import { FEATURE_TIERS, PRODUCTS, tierHas, tierIncludes } from '../config/tiers';
import { describeEntitlement } from '../i18n/describe';
import { Billing } from '../services/billing';
import { buy, restorePurchases, useEntitlementStore } from '../stores/entitlement';
import { showError, showMessage } from '../stores/messages';
import { useT } from '../stores/settings';

/** A subscriber may still buy Plus, to keep after a lapse, or Pro on other terms. */
function isOwned({ tier, source }, entitlement) {
  if (entitlement.source === 'one_time') return tierIncludes(entitlement.tier, tier);
  return entitlement.tier === tier && entitlement.source === source;
}

function TierCard({ tier, products, entitlement, buyingId, onBuy }) {
  const t = useT();
  const features = Object.keys(FEATURE_TIERS).filter((feature) => FEATURE_TIERS[feature] === tier);
  const forSale = products.filter(({ id }) => PRODUCTS[id].tier === tier && !isOwned(PRODUCTS[id], entitlement));
  return (
    <Card>
      <AppText type="heading" role="heading">
        {t(tierIncludes(entitlement.tier, tier) ? `paywall.unlocked.${tier}` : `tier.${tier}`)}
      </AppText>
      <View style={styles.features}>
        {[...(tier === 'pro' ? ['allOfPlus'] : []), ...features].map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon name="checkmark" size={18} tone="primary" />
            <AppText type="note" style={styles.featureText}>
              {t(`feature.${feature}`)}
            </AppText>
          </View>
        ))}
      </View>
      {forSale.map(({ id, price }, index) => (
        <Button
          key={id}
          kind={index === 0 ? 'filled' : 'tinted'}
          label={t(`paywall.${id}`, { price })}
          busy={buyingId === id}
          onPress={() => onBuy(id)}
        />
      ))}
    </Card>
  );
}

/** Opened for a `feature`, it closes once that is unlocked, and goes on to the `next` screen if there is one. */
export default function PaywallScreen({ navigation, route }) {
  const t = useT();
  const { feature, next } = route.params ?? {};
  const entitlement = useEntitlementStore();
  const [products, setProducts] = useState([]);
  const [buyingId, setBuyingId] = useState(null);
  const isUnlocked = Boolean(feature) && tierHas(entitlement.tier, feature);

  useEffect(() => {
    Billing.getProducts(t.language).then(setProducts, showError);
  }, [t]);
  useEffect(() => {
    if (isUnlocked && next) navigation.replace(next.name, next.params);
    else if (isUnlocked) navigation.goBack();
  }, [isUnlocked, next, navigation]);

  async function purchase(id) {
    if (buyingId) return;
    setBuyingId(id);
    await buy(id).then((outcome) => showMessage(`paywall.${outcome}`), showError);
    setBuyingId(null);
  }

  const subtitle = feature ? t(`tier.needs.${FEATURE_TIERS[feature]}`) : describeEntitlement(t, entitlement);
  const tiers = FEATURE_TIERS[feature] === 'pro' ? ['pro', 'plus'] : ['plus', 'pro'];
  return (
    <Screen title={t('settings.upgrade')} subtitle={subtitle}>
      <Banner icon="flask-outline" message={t('paywall.testPurchase')} />
      <Page>
        {tiers.map((tier) => (
          <TierCard
            key={tier}
            tier={tier}
            products={products}
            entitlement={entitlement}
            buyingId={buyingId}
            onBuy={purchase}
          />
        ))}
        <Button kind="plain" label={t('paywall.restore')} onPress={restorePurchases} />
        <TestStoreControls />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  features: { gap: 4 },
  feature: { flexDirection: 'row', gap: 8 },
  featureText: { flex: 1 },
});
