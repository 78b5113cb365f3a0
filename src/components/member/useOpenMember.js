import {useNavigation} from '@react-navigation/native';

/** Returns a function that opens a member's profile. */
export function useOpenMember() {
  const navigation = useNavigation();
  return ({id, handle}) => navigation.push('Member', {userId: id, handle});
}
