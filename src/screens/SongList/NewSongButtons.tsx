import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { useAccess } from '@/hooks/useAccess';
import { SPACING } from '@/theme/theme';

type NewSongButtonsProps = { libraryId: string };

export const NewSongButtons = ({
  libraryId,
}: NewSongButtonsProps): ReactNode => {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { runWithAccess } = useAccess();
  return (
    <View style={styles.buttons}>
      <AppButton
        label={t('actions.newSong')}
        icon={Plus}
        onPress={() =>
          runWithAccess('editSong', () =>
            navigation.navigate('SongEditor', { libraryId }),
          )
        }
        style={styles.button}
      />
      <AppButton
        label={t('actions.transcribe')}
        icon={Mic}
        variant="secondary"
        onPress={() =>
          runWithAccess('editSong', () =>
            navigation.navigate('Transcribe', { libraryId }),
          )
        }
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
