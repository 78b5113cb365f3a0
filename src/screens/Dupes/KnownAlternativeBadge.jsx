import {StyleSheet} from 'react-native';

import Badge from '../../components/Badge';
import {spacing} from '../../theme';

export default function KnownAlternativeBadge() {
  return <Badge icon="check" label="Known alternative" style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
