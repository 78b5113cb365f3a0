import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, Linking} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import {getStoreDetails} from '../../device/billing';
import {useDevice} from '../../device/DeviceContext';
import {formatDate} from '../../format';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useGetSubscriptionQuery} from '../../queries/pro';
import {restorePurchase} from '../../store/pro/thunks';
import {selectAccount} from '../../store/session/slice';
import {colors} from '../../theme';
import SettingsGroup from './SettingsGroup';

/** `willRenew` is missing while offline, and until the store has reported it. */
function describeStatus(pro, {willRenew, isInGracePeriod} = {}) {
  if (!pro.expiresAt) {
    return null;
  }
  const date = formatDate(pro.expiresAt);
  if (!pro.active) {
    return `Pro ended on ${date}. Nothing in your Vault was deleted.`;
  }
  if (isInGracePeriod) {
    return `Your payment failed. Update it by ${date} to keep Pro.`;
  }
  if (willRenew === false) {
    return `Cancelled. You have Pro until ${date}.`;
  }
  if (pro.inTrial) {
    return `Free trial until ${date}`;
  }
  return willRenew ? `Renews on ${date}` : `Paid until ${date}`;
}

function RestoreRow({billing}) {
  const dispatch = useDispatch();
  const [restore, isRestoring] = useAsyncAction(() =>
    dispatch(restorePurchase(billing)),
  );
  return (
    <ListRow
      label="Restore purchase"
      icon="restore"
      accessory={
        isRestoring && (
          <ActivityIndicator aria-label="Restoring" color={colors.primary} />
        )
      }
      onPress={restore}
    />
  );
}

export default function ProSettings() {
  const navigation = useNavigation();
  const {billing} = useDevice();
  const {pro} = useSelector(selectAccount);
  const {data: subscription} = useGetSubscriptionQuery(undefined, {
    skip: !pro.plan,
  });
  const store = getStoreDetails(subscription?.store);

  return (
    <SettingsGroup title="Subscription">
      <ListRow
        label={pro.active ? `Pro, ${pro.plan} plan` : 'Free plan'}
        description={describeStatus(pro, subscription)}
        icon={pro.active ? 'star-four-points' : 'account-outline'}
        accessory={null}
      />
      {!pro.active && (
        <ListRow
          label="Upgrade to Pro"
          description="Unlimited bottles and scans, and every dupe"
          icon="star-four-points-outline"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {/* Also after a lapse, when the store may still be retrying a payment. */}
      {pro.plan && (
        <ListRow
          label="Manage subscription"
          description={`Change or cancel it in ${store.name}`}
          icon="credit-card-outline"
          accessory={
            <Icon name="open-in-new" size={20} color="textSecondary" />
          }
          onPress={() => Linking.openURL(store.manageUrl)}
        />
      )}
      {billing && <RestoreRow billing={billing} />}
    </SettingsGroup>
  );
}
