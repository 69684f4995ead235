import { memo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Download from 'lucide-react-native/icons/download';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ImportProgressSheet } from '@/components/library/ImportProgressSheet';
import { LibraryNameSheet } from '@/components/library/LibraryNameSheet';
import { useLibraryMenu } from '@/components/library/useLibraryMenu';
import { Pill } from '@/components/Pill';
import { RowGroup, RowGroupItem } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionLabel } from '@/components/SectionLabel';
import { useAccess } from '@/hooks/useAccess';
import { useGatedAction } from '@/hooks/useGatedAction';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import { useSongImport } from '@/hooks/useSongImport';
import { useHistory } from '@/store/HistoryContext';
import { useLibraries } from '@/store/LibraryContext';
import { SPACING } from '@/theme/theme';

import { AddRow } from './AddRow';
import { ContinueCard } from './ContinueCard';
import { IntroductionCard } from './IntroductionCard';
import { LibraryRow, UserLibraryRow } from './LibraryRow';

const StreakPill = (): ReactNode => {
  const { t } = useTranslation('library');
  const count = useHistory().currentStreakDays;
  return count > 0 ? (
    <View accessible role="img" aria-label={t('streakLabel', { count })}>
      <Pill icon={Flame} label={t('streak', { count })} />
    </View>
  ) : null;
};

/** Everything above the user's libraries. */
const BuiltInSectionContent = (): ReactNode => {
  const { t } = useTranslation('library');
  const { builtInLibraries } = useLibraries();
  const { latestAttempt } = useHistory();
  const openLibrary = useOpenLibrary();
  // The first library must stay in view on a small screen.
  const hasRoomForIntroduction = !useIsLandscape() && !latestAttempt;
  return (
    <View style={styles.header}>
      {latestAttempt && <ContinueCard attempt={latestAttempt} />}
      {hasRoomForIntroduction && <IntroductionCard />}
      <SectionLabel title={t('builtIn')} />
      <RowGroup>
        {builtInLibraries.map(library => (
          <LibraryRow
            key={library.id}
            library={library}
            onPress={() => openLibrary(library.id)}
          />
        ))}
      </RowGroup>
      {!hasRoomForIntroduction && <IntroductionCard />}
      <SectionLabel title={t('myLibraries')} />
    </View>
  );
};

/** The screen renders again at each progress report of an import. */
const BuiltInSection = memo(BuiltInSectionContent);

export const LibraryListScreen = (): ReactNode => {
  const { t } = useTranslation(['library', 'common']);
  const { userLibraries } = useLibraries();
  const { getRequiredTierLabel } = useAccess();
  const gateAction = useGatedAction();
  const openLibrary = useOpenLibrary();
  const { progress, pickAndImport } = useSongImport();
  const { openLibraryMenu, librarySheet } = useLibraryMenu();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <ScreenLayout
      scrolls={false}
      header={
        <ScreenHeader
          title={t('common:tabs.Library')}
          trailing={<StreakPill />}
        />
      }
    >
      <FlatList
        data={userLibraries}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<BuiltInSection />}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={userLibraries.length}>
            <UserLibraryRow
              library={item}
              // Releasing the long press that opened the menu is not a tap.
              onPress={() => !librarySheet && openLibrary(item.id)}
              onOpenMenu={() => openLibraryMenu(item)}
            />
          </RowGroupItem>
        )}
        ListFooterComponent={
          <View
            style={[styles.footer, userLibraries.length > 0 && styles.spaced]}
          >
            <AddRow
              icon={Plus}
              title={t('actions.newLibrary')}
              hint={t('newLibraryHint')}
              {...gateAction('manageLibrary', () => setIsCreating(true))}
            />
            <AddRow
              icon={Download}
              title={t('actions.import')}
              hint={t('importHint')}
              tierLabel={getRequiredTierLabel('importFile')}
              onPress={() => pickAndImport(null)}
            />
          </View>
        }
      />
      {isCreating && (
        <LibraryNameSheet
          onSaved={library => {
            setIsCreating(false);
            openLibrary(library.id);
          }}
          onClose={() => setIsCreating(false)}
        />
      )}
      {librarySheet}
      {progress && <ImportProgressSheet {...progress} />}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingBottom: SPACING.xl },
  spaced: { paddingTop: SPACING.sm },
});
