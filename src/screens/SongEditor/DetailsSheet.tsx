import type { ReactNode } from 'react';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { SongTitleInput } from '@/components/library/SongTitleInput';
import { TempoRow } from '@/components/music/TempoRow';
import { TimeSignatureRow } from '@/components/music/TimeSignatureRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { listPickupDurations } from '@/domain/editor/durations';
import {
  setSongFields,
  setTimeSignature,
  type SongFields,
} from '@/domain/editor/songEdits';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useMusicLabels } from '@/hooks/useMusicLabels';

import { ChoiceGrid, type Choice } from './ChoiceGrid';
import { DURATION_GLYPHS } from './durationGlyphs';
import type { EditorSheetProps } from './useEditor';

/** Title, meter, tempo, pickup and opening key. Each change applies at once. */
export const DetailsSheet = ({
  editor,
  onClose,
}: EditorSheetProps): ReactNode => {
  const { t } = useTranslation(['editor', 'common']);
  const { formatWrittenKey } = useMusicLabels();
  const isLandscape = useIsLandscape();
  const { song } = editor.state;
  const setFields = (fields: SongFields, mergeKey?: string): void =>
    editor.edit(state => setSongFields(state, fields), mergeKey);

  const createPickupChoice = (
    pickupTicks: number,
  ): Pick<Choice, 'isActive' | 'onPress'> => ({
    isActive: song.pickupTicks === pickupTicks,
    onPress: () => setFields({ pickupTicks }),
  });
  const pickupChoices = [
    {
      label: t('details.noPickup'),
      text: t('details.noPickup'),
      ...createPickupChoice(0),
    },
    ...listPickupDurations(song.timeSig).map(({ ticks, base, modifier }) => {
      const value = t(`durations.${base}`);
      return {
        label: modifier ? t('durations.dottedValue', { value }) : value,
        glyph: DURATION_GLYPHS[base],
        isDotted: modifier === 'dotted',
        ...createPickupChoice(ticks),
      };
    }),
  ];

  const renderOpeningRow = (
    title: string,
    isChecked: boolean,
    fields: SongFields,
  ): ReactNode => (
    <Row
      role="radio"
      aria-checked={isChecked}
      title={title}
      trailing={isChecked && <AppIcon icon={Check} color="accentText" />}
      onPress={() => setFields(fields)}
    />
  );
  const isFixed = song.openingKey === 'fixed';

  return (
    <Sheet
      title={t('details.title')}
      onClose={onClose}
      footer={
        !isLandscape && <AppButton label={t('common:done')} onPress={onClose} />
      }
    >
      <SongTitleInput value={song.title} onChangeText={editor.setTitle} />
      <RowGroup>
        <TimeSignatureRow
          timeSig={song.timeSig}
          onChange={timeSig =>
            editor.edit(state => setTimeSignature(state, timeSig))
          }
        />
        <TempoRow
          tempoBpm={song.tempoBpm}
          onChange={tempoBpm => setFields({ tempoBpm }, 'tempo')}
        />
      </RowGroup>
      <SectionLabel title={t('details.pickup')} />
      <ChoiceGrid
        label={t('details.pickup')}
        columnCount={isLandscape ? 8 : 4}
        choices={pickupChoices}
      />
      <SectionLabel title={t('details.openingKey')} />
      <RowGroup>
        {renderOpeningRow(t('details.easiest'), !isFixed, {
          openingKey: 'easiest',
        })}
        {renderOpeningRow(
          t('details.asWritten'),
          isFixed && song.defaultTranspose === 0,
          { openingKey: 'fixed', defaultTranspose: 0 },
        )}
        {/* Only a file can fix another key. */}
        {isFixed &&
          song.defaultTranspose !== 0 &&
          renderOpeningRow(
            t('details.inKey', {
              key: formatWrittenKey(song, song.defaultTranspose),
            }),
            true,
            {},
          )}
      </RowGroup>
    </Sheet>
  );
};
