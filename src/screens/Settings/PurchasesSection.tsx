import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { hasRedundantSubscription } from '@/domain/billing/offers';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLanguage } from '@/hooks/useLanguage';
import { usePurchaseActions } from '@/hooks/usePurchaseActions';
import { createLocalizedMoment } from '@/i18n/momentLocales';
import { useEntitlementState, useTier } from '@/store/EntitlementContext';
import { useServices } from '@/store/ServicesContext';

export const PurchasesSection = (): ReactNode => {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const language = useLanguage();
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const tier = useTier();
  const { entitlement, activeOperation } = useEntitlementState();
  const { restorePurchases, openSubscriptionSettings } = usePurchaseActions();
  const isRestoring = activeOperation === 'restore';

  const describeSubscription = (): string => {
    const { trialEndsAt, willRenew } = entitlement;
    if (hasRedundantSubscription(entitlement)) {
      return t('cancelYearly.message');
    }
    if (trialEndsAt && new Date(trialEndsAt) > clock.getDate()) {
      return t('trialEnds', {
        date: createLocalizedMoment(trialEndsAt, language).format('LL'),
      });
    }
    return willRenew ? t('renews') : t('doesNotRenew');
  };

  return (
    <>
      <SectionLabel title={t('sectionTitle')} />
      <RowGroup>
        <Row
          title={t('plan')}
          value={t(`tiers.${tier}`)}
          showChevron
          onPress={() => navigation.navigate('Paywall')}
        />
        {entitlement.productIds.includes('standard_yearly') && (
          <Row
            title={
              hasRedundantSubscription(entitlement)
                ? t('cancelYearly.title')
                : t('manageSubscription')
            }
            subtitle={describeSubscription()}
            trailing={
              <AppIcon icon={ExternalLink} color="textMuted" size={18} />
            }
            onPress={openSubscriptionSettings}
          />
        )}
        <Row
          title={t('restorePurchases')}
          titleColor="accentText"
          strong
          trailing={
            isRestoring && <ActivityIndicator color={colors.accentText} />
          }
          aria-busy={isRestoring}
          disabled={activeOperation !== null}
          onPress={restorePurchases}
        />
      </RowGroup>
    </>
  );
};
