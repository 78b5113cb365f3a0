import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {colors, radii, spacing} from '../../../theme';
import {useOpenScan} from '../../CameraScan/useOpenScan';
import AddBottleButton from './AddBottleButton';
import ValueSummary from './ValueSummary';
import VaultNotices from './VaultNotices';

const TOOLS = [
  {label: 'Dupe Finder', icon: 'compare-horizontal', screen: 'DupeFinder'},
  {label: 'Scent DNA', icon: 'dna', screen: 'ScentDna'},
  {label: 'Import', icon: 'table-arrow-down', screen: 'VaultImport'},
];

function VaultOverview() {
  const navigation = useNavigation();
  const openScan = useOpenScan();
  return (
    <View style={styles.overview}>
      <ValueSummary />
      <VaultNotices />
      <View style={styles.row}>
        <Button label="Scan a label" onPress={openScan} style={styles.column} />
        <AddBottleButton
          label="Add by search"
          status="owned"
          style={styles.column}
        />
      </View>
      <View style={styles.row}>
        {TOOLS.map(({label, icon, screen}) => (
          <Touchable
            key={screen}
            aria-label={label}
            onPress={() => navigation.navigate(screen)}
            style={[styles.column, styles.tool]}>
            <Icon name={icon} size={22} color="primary" />
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  column: {flex: 1},
  tool: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
});

export default memo(VaultOverview);
