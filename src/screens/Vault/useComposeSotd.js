import {useNavigation} from '@react-navigation/native';

/** Returns `composeSotd(fragrance)`. A private fragrance cannot be tagged. */
export function useComposeSotd() {
  const navigation = useNavigation();
  return fragrance =>
    navigation.navigate('Composer', {
      isSotd: true,
      fragrance: fragrance.isPrivate ? undefined : fragrance,
    });
}
