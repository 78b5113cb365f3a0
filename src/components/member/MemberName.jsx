import {StyleSheet, View} from 'react-native';

import Badge from '../Badge';
import Icon from '../Icon';
import Text from '../Text';

const OFFICIAL_ICON = 'check-decagram';

function OfficialBadge({isCompact}) {
  return isCompact ? (
    <View accessible role="img" aria-label="Official">
      <Icon name={OFFICIAL_ICON} size={16} color="primary" />
    </View>
  ) : (
    <Badge icon={OFFICIAL_ICON} label="Official" />
  );
}

/**
 * A display name, with the Official badge when the member has the flag.
 * @param isCompact Reduces the badge to its icon, for a name beside a button.
 */
export default function MemberName({
  member,
  variant = 'bodyBold',
  numberOfLines = 1,
  isCompact = false,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      <Text variant={variant} numberOfLines={numberOfLines} style={styles.name}>
        {member.displayName}
      </Text>
      {member.isOfficial && <OfficialBadge isCompact={isCompact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
  },
  name: {maxWidth: '100%', flexShrink: 1},
});
