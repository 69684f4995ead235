import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows a library's Song list, from any screen. */
export const useOpenLibrary = (): ((libraryId: string) => void) => {
  const navigation = useNavigation();
  return useCallback(
    libraryId =>
      navigation.navigate(
        'Tabs',
        {
          screen: 'Library',
          params: { screen: 'SongList', params: { libraryId }, initial: false },
        },
        { pop: true },
      ),
    [navigation],
  );
};
