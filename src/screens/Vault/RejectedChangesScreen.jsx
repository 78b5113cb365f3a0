import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {formatQuantity} from '../../format';
import {selectPendingWrites} from '../../store/vault/selectors';
import {rejectedWritesRetried, writesDiscarded} from '../../store/vault/slice';
import {colors, spacing} from '../../theme';
import {selectRejectedChanges} from './rejectedChanges';

function ChangeRow({change, onDiscard}) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyBold">{change.title}</Text>
        <Text variant="detail" selectable>
          {change.description}
        </Text>
        <Text variant="detail" color="danger">
          {change.rejection.message}
        </Text>
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`Discard: ${change.title}`}
        onPress={() => onDiscard(change.writeIds)}
      />
    </View>
  );
}

function NoRejections() {
  const isSyncing = useSelector(selectPendingWrites).length > 0;
  return isSyncing ? (
    <EmptyState icon="cloud-upload-outline" title="Waiting to sync" />
  ) : (
    <EmptyState icon="check" title="Your Vault is up to date" />
  );
}

/** Lists the writes that the server refused, until they are retried or discarded. */
export default function RejectedChangesScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const changes = useSelector(selectRejectedChanges);
  const [discardedIds, setDiscardedIds] = useState(null);
  const needsPro = changes.some(
    ({rejection}) => rejection.code === 'pro_required',
  );

  const discardAllButton = (
    <IconButton
      icon="delete-sweep-outline"
      label="Discard all"
      onPress={() =>
        setDiscardedIds(changes.flatMap(change => change.writeIds))
      }
    />
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Try again"
        variant={needsPro ? 'secondary' : 'primary'}
        onPress={() => dispatch(rejectedWritesRetried())}
        style={styles.button}
      />
      {needsPro && (
        <Button
          label="Save with Pro"
          onPress={() => navigation.navigate('Paywall', {feature: 'vault'})}
          style={styles.button}
        />
      )}
    </View>
  );
  return (
    <Screen
      title="Changes not saved"
      actions={changes.length > 1 && discardAllButton}
      footer={changes.length > 0 && footer}>
      <FlashList
        data={changes}
        keyExtractor={change => change.id}
        renderItem={({item}) => (
          <ChangeRow change={item} onDiscard={setDiscardedIds} />
        )}
        ListEmptyComponent={NoRejections}
      />
      {discardedIds && (
        <ConfirmDialog
          title={`Discard ${formatQuantity(discardedIds.length, 'change')}?`}
          message="This can’t be undone."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => dispatch(writesDiscarded(discardedIds))}
          onClose={() => setDiscardedIds(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: {flex: 1, gap: 2},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
