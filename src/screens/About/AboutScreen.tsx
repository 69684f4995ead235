import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { IconTile } from '@/components/IconTile';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ValveRow } from '@/components/ValveRow';
import { SPACING } from '@/theme/theme';

import { displayName } from '../../../app.json';
import { version } from '../../../package.json';

export const AboutScreen = (): ReactNode => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('about.title')} onBack={navigation.goBack} />
      }
    >
      <Panel style={styles.identity}>
        <GradientFill direction="vertical" />
        <ValveRow valveMask={0b101} size={56} />
        <AppText variant="title">{displayName}</AppText>
        <AppText color="textMuted" centered>
          {t('about.tagline')}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('about.version', { version })}
        </AppText>
      </Panel>
      <RowGroup>
        <Row
          strong
          leading={<IconTile content={ShieldCheck} />}
          title={t('about.privacyTitle')}
          subtitle={t('about.privacy')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          title={t('about.privacyPolicy')}
          showChevron
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <Row
          title={t('about.terms')}
          showChevron
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <Row
          title={t('about.licenses')}
          showChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
});
