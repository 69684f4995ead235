import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_LIBRARY_NAME_LENGTH } from '@/domain/limits';
import { findLibraryNameProblem, normalizeName } from '@/domain/songFile/names';
import { useLibraryEdit } from '@/hooks/useLibraryEdit';
import { createLibrary, renameLibrary } from '@/services/library/libraryEdits';
import { useLibraries } from '@/store/LibraryContext';
import { SPACING } from '@/theme/theme';
import type { Library } from '@/types/song';

import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { LabeledInput } from '../LabeledInput';
import { Sheet } from '../Sheet';

type LibraryNameSheetProps = {
  /** The library to rename. Without it, the sheet creates one. */
  library?: Library;
  onSaved: (library: Library) => void;
  onClose: () => void;
};

export const LibraryNameSheet = ({
  library,
  onSaved,
  onClose,
}: LibraryNameSheetProps): ReactNode => {
  const { t } = useTranslation(['library', 'common']);
  const { userLibraries } = useLibraries();
  const { isSaving, runEdit } = useLibraryEdit();
  const initialName = library?.name ?? '';
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const normalizedName = normalizeName(name);

  const changeName = (text: string): void => {
    setName(text);
    setError(undefined);
    setIsConfirmingDiscard(false);
  };

  const submitName = (): void => {
    const isDuplicate = userLibraries.some(
      other => other.id !== library?.id && other.name === normalizedName,
    );
    const problem = isDuplicate ? 'duplicate' : findLibraryNameProblem(name);
    if (problem) {
      setError(
        t(`nameForm.${problem}`, { maxNameLength: MAX_LIBRARY_NAME_LENGTH }),
      );
      return;
    }
    runEdit(
      context =>
        library
          ? renameLibrary(context, library.id, name)
          : createLibrary(context, name),
      onSaved,
    );
  };

  /** The backdrop and the back button are easy to hit while dismissing the keyboard. */
  const requestClose = (): void => {
    if (normalizedName === initialName || isConfirmingDiscard) {
      onClose();
    } else {
      setIsConfirmingDiscard(true);
    }
  };

  return (
    <Sheet
      title={t(library ? 'nameForm.renameTitle' : 'actions.newLibrary')}
      onClose={requestClose}
    >
      <LabeledInput
        label={t('nameForm.label')}
        value={name}
        error={error}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
      {isConfirmingDiscard && (
        <AppText role="alert" variant="secondary" color="textMuted">
          {t('nameForm.discardQuestion')}
        </AppText>
      )}
      <View style={styles.buttons}>
        <AppButton
          label={t(isConfirmingDiscard ? 'nameForm.discard' : 'common:cancel')}
          variant="secondary"
          onPress={onClose}
          style={styles.button}
        />
        <AppButton
          label={t(library ? 'common:save' : 'nameForm.create')}
          busy={isSaving}
          onPress={submitName}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
