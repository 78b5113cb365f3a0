import {useNavigation} from '@react-navigation/native';
import {FREE_BOTTLE_LIMIT} from '@spritzfolk/rules/bottles';

import Button from '../../components/Button';
import Notice from '../../components/Notice';

function describeLimit(freeSlotCount) {
  const limit = `A free Vault holds ${FREE_BOTTLE_LIMIT} bottles`;
  const room =
    freeSlotCount > 0 ? `has room for ${freeSlotCount} more` : 'is full';
  return freeSlotCount < FREE_BOTTLE_LIMIT
    ? `${limit}, and yours ${room}`
    : limit;
}

export default function FreeLimitNotice({freeSlotCount, advice}) {
  const navigation = useNavigation();
  return (
    <Notice
      icon="lock-outline"
      message={`${describeLimit(freeSlotCount)}. ${advice}`}>
      <Button
        label="Import them all with Pro"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('Paywall', {feature: 'vault'})}
      />
    </Notice>
  );
}
