import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLanguage } from '@/hooks/useLanguage';
import { createLocalizedMoment } from '@/i18n/momentLocales';
import { BACKUP_SIZE_LIMIT_MB } from '@/services/backup/backupFile';
import { SPACING } from '@/theme/theme';

import { useBackupActions } from './useBackupActions';

export const BackupSection = (): ReactNode => {
  const { t } = useTranslation('backup');
  const language = useLanguage();
  const { colors } = useAppTheme();
  const actions = useBackupActions();
  const { activeOperation, openedBackup } = actions;
  const rows = [
    { operation: 'backUp', icon: Upload, onPress: actions.shareBackup },
    { operation: 'open', icon: Download, onPress: actions.openBackup },
  ] as const;

  return (
    <>
      <SectionLabel title={t('sectionTitle')} />
      <RowGroup>
        {rows.map(({ operation, icon, onPress }) => (
          <View key={operation}>
            <Row
              title={t(`${operation}.title`)}
              subtitle={t(`${operation}.hint`, { size: BACKUP_SIZE_LIMIT_MB })}
              trailing={
                activeOperation === operation ? (
                  <ActivityIndicator color={colors.accentText} />
                ) : (
                  <AppIcon icon={icon} color="accentText" />
                )
              }
              aria-busy={activeOperation === operation}
              disabled={activeOperation !== null}
              onPress={onPress}
            />
            {activeOperation === operation && (
              <View style={styles.progress}>
                <ProgressBar
                  fraction={actions.progressFraction}
                  label={t(`${operation}.title`)}
                />
              </View>
            )}
          </View>
        ))}
      </RowGroup>
      {openedBackup && (
        <ConfirmationSheet
          title={t('restore.question')}
          message={t('restore.message', {
            date: createLocalizedMoment(
              openedBackup.createdAt,
              language,
            ).format('LLL'),
            songCount: openedBackup.content.songs.length,
            attemptCount: openedBackup.history.attempts.length,
          })}
          confirmLabel={t('restore.confirm')}
          busy={activeOperation === 'restore'}
          onConfirm={() => actions.restoreBackup(openedBackup)}
          onClose={actions.closeBackup}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.xs,
  },
});
