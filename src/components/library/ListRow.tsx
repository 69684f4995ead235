import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/theme/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

type ListRowProps = {
  tile: LucideIcon | string;
  mutedTile?: boolean;
  title: string;
  /** A muted fact after the title. */
  titleDetail?: string;
  /** An icon after the title. */
  badge?: ReactNode;
  /** Facts on the second line. */
  details: string[];
  /** What `badge` and `trailing` convey, for screen readers. */
  statusLabels?: string[];
  trailing?: ReactNode;
  onPress: () => void;
  /** Adds a menu button, and a long-press accessibility action. */
  onOpenMenu?: () => void;
};

/** A line of several facts wraps between them and never inside one. */
export const joinDetails = (details: string[]): string =>
  details.length === 1
    ? details[0]
    : details.map(detail => detail.replace(/ /g, '\u00a0')).join(' · ');

/** A row of the Library list or the Song list. Its accessible name starts with `title`. */
export const ListRow = ({
  tile,
  mutedTile,
  title,
  titleDetail,
  badge,
  details,
  statusLabels = [],
  trailing,
  onPress,
  onOpenMenu,
}: ListRowProps): ReactNode => {
  const { t } = useTranslation('library');
  const menuLabel = t('actionsFor', { name: title });
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, titleDetail, ...details, ...statusLabels]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={
          onOpenMenu && [{ name: 'longpress', label: menuLabel }]
        }
        onAccessibilityAction={onOpenMenu}
        onPress={onPress}
        style={[styles.main, !onOpenMenu && styles.mainWithoutMenu]}
      >
        <IconTile content={tile} muted={mutedTile} />
        <View style={[styles.texts, !trailing && styles.wideTexts]}>
          <View style={styles.titleLine}>
            <AppText variant="strong" style={styles.title}>
              {title}
            </AppText>
            {titleDetail !== undefined && (
              <AppText
                variant="secondary"
                color="textMuted"
                style={styles.title}
              >
                {titleDetail}
              </AppText>
            )}
            {badge ? <View style={styles.badge}>{badge}</View> : null}
          </View>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(details)}
          </AppText>
        </View>
        {trailing}
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon={EllipsisVertical}
          variant="plain"
          label={menuLabel}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: 11,
  },
  mainWithoutMenu: { paddingRight: SPACING.lg },
  texts: { flex: 1, gap: 1 },
  // Uses the blank margin of the menu button, so that a song's stats fit one line.
  wideTexts: { marginRight: -SPACING.md },
  badge: { alignSelf: 'center' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%' },
});
