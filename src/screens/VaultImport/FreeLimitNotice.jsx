import {useNavigation} from '@react-navigation/native';
import {FREE_BOTTLE_LIMIT} from '@spritzfolk/rules/bottles';

import Button from '../../components/Button';
import Notice from '../../components/Notice';

export default function FreeLimitNotice({freeSlotCount, advice}) {
  const navigation = useNavigation();
  const room = freeSlotCount > 0 ? `has room for ${freeSlotCount}` : 'is full';
  return (
    <Notice
      icon="lock-outline"
      message={`A free Vault holds ${FREE_BOTTLE_LIMIT} bottles, and yours ${room}. ${advice}`}>
      <Button
        label="Import them all with Pro"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Paywall', {feature: 'vault'})}
      />
    </Notice>
  );
}
