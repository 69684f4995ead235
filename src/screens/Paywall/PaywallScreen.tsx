import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { canUseFeature, REQUIRED_TIERS } from '@/domain/billing/accessPolicy';
import { hasRedundantSubscription } from '@/domain/billing/offers';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { usePurchaseActions } from '@/hooks/usePurchaseActions';
import { useEntitlementState, useTier } from '@/store/EntitlementContext';
import { SPACING } from '@/theme/theme';
import type { RootStackParams } from '@/types/navigation';

import { CancelYearlyNotice } from './CancelYearlyNotice';
import { LegalLinks } from './LegalLinks';
import { OfferList } from './OfferList';
import { PaywallHero } from './PaywallHero';

export const PaywallScreen = ({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'Paywall'>): ReactNode => {
  const { t } = useTranslation('billing');
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const tier = useTier();
  const { entitlement, activeOperation } = useEntitlementState();
  const { restorePurchases } = usePurchaseActions();
  const [initialTier] = useState(tier);
  const [hasPurchased, setHasPurchased] = useState(false);

  // Opened from Settings, the Paywall presents the next tier.
  const feature =
    route.params?.feature ??
    (initialTier === 'free' ? 'playSong' : 'manageLibrary');

  // A restore or a parent's approval unlocks the feature without a purchase here.
  const isFinished =
    hasPurchased ||
    (canUseFeature(tier, feature) && !canUseFeature(initialTier, feature));
  const mustCancelYearly = isFinished && hasRedundantSubscription(entitlement);

  useEffect(() => {
    if (isFinished && isFocused && !mustCancelYearly) {
      navigation.goBack();
    }
  }, [isFinished, isFocused, mustCancelYearly, navigation]);

  return (
    <ScreenLayout
      header={
        <View style={styles.header}>
          <IconButton
            icon={X}
            label={t('close', { ns: 'common' })}
            onPress={navigation.goBack}
          />
          <AppButton
            label={t('restore')}
            accessibilityLabel={t('restorePurchases')}
            variant="text"
            busy={activeOperation === 'restore'}
            disabled={activeOperation !== null}
            onPress={restorePurchases}
            style={styles.restoreButton}
          />
        </View>
      }
    >
      <View style={[styles.stack, isLandscape && styles.columns]}>
        <View style={isLandscape && styles.heroColumn}>
          <PaywallHero topic={tier === 'pro' ? 'complete' : feature} />
        </View>
        <View style={[styles.stack, isLandscape && styles.offerColumn]}>
          {mustCancelYearly ? (
            <CancelYearlyNotice onDone={navigation.goBack} />
          ) : (
            <OfferList
              leadingTier={REQUIRED_TIERS[feature]}
              onPurchased={() => setHasPurchased(true)}
            />
          )}
          <View>
            {tier === 'free' && (
              <AppText variant="secondary" color="textMuted" centered>
                {t('freeTierNote')}
              </AppText>
            )}
            <LegalLinks />
          </View>
        </View>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  restoreButton: { flexShrink: 1, paddingHorizontal: SPACING.xs },
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  heroColumn: { flex: 2 },
  offerColumn: { flex: 3 },
});
