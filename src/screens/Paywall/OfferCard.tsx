import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import type { Offer } from '@/domain/billing/offers';
import { useStyles } from '@/hooks/useStyles';
import { useEntitlementState } from '@/store/EntitlementContext';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';
import type { Product } from '@/types/billing';

const RenewalTerms = ({ product }: { product: Product }): ReactNode => {
  const { t } = useTranslation('billing');
  const { displayPrice: price, trialDayCount } = product;
  return (
    <AppText variant="secondary" color="textMuted" centered>
      {trialDayCount
        ? t('trialTerms', { count: trialDayCount, price })
        : t('renewalTerms', { price })}
    </AppText>
  );
};

type OfferCardProps = {
  offer: Offer;
  /** `undefined` while the prices load. */
  product: Product | undefined;
  isLeading: boolean;
  onBuy: () => void;
};

export const OfferCard = ({
  offer: { productId, status },
  product,
  isLeading,
  onBuy,
}: OfferCardProps): ReactNode => {
  const { t } = useTranslation('billing');
  const styles = useStyles(buildStyles);
  const { entitlement, activeOperation } = useEntitlementState();
  const isHeld = status === 'owned' || status === 'included';

  const renderPrice = (): ReactNode =>
    product ? (
      <AppText variant="strong">
        {productId === 'standard_yearly'
          ? t('yearlyPrice', { price: product.displayPrice })
          : product.displayPrice}
      </AppText>
    ) : (
      <View style={styles.pricePlaceholder} />
    );

  const getBuyLabel = (): string => {
    if (!product) {
      return t('loading', { ns: 'common' });
    }
    if (product.trialDayCount) {
      return t('startTrial', { count: product.trialDayCount });
    }
    return productId === 'pro_lifetime' && entitlement.standard
      ? t('upgrade')
      : t(`products.${productId}.buy`);
  };

  return (
    <Panel style={[styles.card, isLeading && styles.leadingCard]}>
      <View accessible>
        <View style={styles.heading}>
          <AppText variant="strong">{t(`products.${productId}.name`)}</AppText>
          {isHeld ? (
            <Pill
              icon={Check}
              label={t(`status.${status}`)}
              tone={status === 'owned' ? 'accent' : 'neutral'}
            />
          ) : (
            renderPrice()
          )}
        </View>
        <AppText variant="secondary" color="textMuted">
          {t(`products.${productId}.description`)}
        </AppText>
      </View>
      {status === 'pending' && (
        <View accessible style={styles.pendingNotice}>
          <Pill icon={Clock} label={t('status.pending')} />
          <AppText variant="secondary" color="textMuted" centered>
            {t('pendingDetail')}
          </AppText>
        </View>
      )}
      {status === 'available' && (
        <AppButton
          label={getBuyLabel()}
          variant={isLeading ? 'primary' : 'secondary'}
          busy={!product || activeOperation === productId}
          disabled={activeOperation !== null}
          onPress={onBuy}
        />
      )}
      {status === 'available' && product?.id === 'standard_yearly' && (
        <RenewalTerms product={product} />
      )}
    </Panel>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: { gap: SPACING.md },
    leadingCard: { borderColor: colors.brassDark },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.md,
    },
    pricePlaceholder: {
      width: 64,
      height: 16,
      borderRadius: RADII.pill,
      backgroundColor: colors.control,
    },
    pendingNotice: { gap: SPACING.xs },
  });
