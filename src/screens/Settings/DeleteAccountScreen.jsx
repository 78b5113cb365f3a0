import {useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {getStoreDetails} from '../../device/billing';
import {useGetSubscriptionQuery} from '../../queries/pro';
import {selectIsOnline} from '../../store/connection/slice';
import {deleteAccount} from '../../store/session/deleteAccount';
import {selectAccount} from '../../store/session/slice';
import {selectBottles} from '../../store/vault/selectors';
import ExportSheet from '../VaultImport/ExportSheet';

const DELETED_DATA = [
  {
    icon: 'account-outline',
    label: 'Your profile',
    description: 'With your follows, likes and bookmarks',
  },
  {
    icon: 'image-outline',
    label: 'Your posts, photos and videos',
    description: 'Other members’ replies stay, under “Post unavailable”',
  },
  {
    icon: 'bottle-tonic-outline',
    label: 'Your Vault',
    description: 'Every bottle, wear and note',
  },
];

function SubscriptionWarning() {
  const {data: subscription} = useGetSubscriptionQuery();
  const store = getStoreDetails(subscription?.store);
  return (
    <Notice
      icon="credit-card-outline"
      message={`Deleting your account doesn’t cancel a Pro subscription. If yours still renews, cancel it in ${store.name} or restore it to a new account.`}>
      <Button
        label="Manage subscription"
        variant="secondary"
        isCompact
        onPress={() => Linking.openURL(store.manageUrl)}
      />
    </Notice>
  );
}

function ExportVaultButton() {
  const hasBottles = useSelector(state => selectBottles(state).length > 0);
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      {hasBottles && (
        <Button
          label="Export my Vault first"
          icon="export-variant"
          variant="secondary"
          onPress={() => setIsExporting(true)}
        />
      )}
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}

export default function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const {handle, pro} = useSelector(selectAccount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title="Delete account"
      isScrollable
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }>
      {pro.plan && <SubscriptionWarning />}
      <Text>
        Your account disappears from Spritzfolk at once, and all of this is
        erased within 30 days. It can’t be undone.
      </Text>
      <View>
        {DELETED_DATA.map(item => (
          <ListRow
            key={item.label}
            {...item}
            accessory={null}
            style={styles.row}
          />
        ))}
      </View>
      <ExportVaultButton />
      {isConfirming && (
        <ConfirmDialog
          title={handle ? `Delete @${handle}?` : 'Delete this account?'}
          message="You’ll be signed out on every phone, and your posts and Vault can’t be brought back."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          isDestructive
          onConfirm={() => dispatch(deleteAccount())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
});
