import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a function that opens a library fragrance's page. */
export function useOpenFragrance() {
  const navigation = useNavigation();
  return useCallback(
    ({id}) => navigation.push('Fragrance', {fragranceId: id}),
    [navigation],
  );
}
