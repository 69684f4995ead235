import { useState, type ReactNode } from 'react';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { StateMessage } from '@/components/StateMessage';
import { listOffers } from '@/domain/billing/offers';
import { usePurchaseActions } from '@/hooks/usePurchaseActions';
import { useEntitlementState } from '@/store/EntitlementContext';
import type { PaidTier, ProductId } from '@/types/billing';

import { OfferCard } from './OfferCard';
import { useProducts } from './useProducts';

type OfferListProps = {
  leadingTier: PaidTier;
  onPurchased: () => void;
};

export const OfferList = ({
  leadingTier,
  onPurchased,
}: OfferListProps): ReactNode => {
  const { t } = useTranslation('billing');
  const { entitlement } = useEntitlementState();
  const { buyProduct } = usePurchaseActions();
  const productsState = useProducts();
  // A store does not report a declined request, so reopening the Paywall allows another.
  const [pendingProductIds, setPendingProductIds] = useState<ProductId[]>([]);

  const handleBuy = (productId: ProductId): void => {
    buyProduct(productId).then(outcome => {
      if (outcome === 'purchased') {
        onPurchased();
      } else if (outcome === 'pending') {
        setPendingProductIds(productIds => [...productIds, productId]);
      }
    });
  };

  if (productsState.status === 'unavailable') {
    return (
      <Panel padded={false}>
        <StateMessage
          icon={CloudOff}
          title={t('unavailable')}
          message={t('unavailableDetail')}
        >
          <AppButton
            label={t('tryAgain', { ns: 'common' })}
            onPress={productsState.retry}
          />
        </StateMessage>
      </Panel>
    );
  }

  const isLoading = productsState.status === 'loading';
  const offers = listOffers(leadingTier, entitlement, pendingProductIds)
    .map(offer => ({
      offer,
      product: isLoading
        ? undefined
        : productsState.products.find(({ id }) => id === offer.productId),
    }))
    // A store omits a product that is not on sale in the account's country.
    .filter(({ product }) => isLoading || product);

  return (
    <>
      {offers.map(({ offer, product }, index) => (
        <OfferCard
          key={offer.productId}
          offer={offer}
          product={product}
          isLeading={index === 0}
          onBuy={() => handleBuy(offer.productId)}
        />
      ))}
      {entitlement.willRenew && (
        <AppText variant="secondary" color="textMuted" centered>
          {t('lifetimeNote')}
        </AppText>
      )}
    </>
  );
};
