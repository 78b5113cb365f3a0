import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** A tab stays mounted, so it refreshes when the member comes back to it. */
export function useRefetchOnFocus({refetch}) {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
}
