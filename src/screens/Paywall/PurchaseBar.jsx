import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import {selectIsOnline} from '../../store/connection/slice';
import {describeCharge, describePurchaseAction} from './planText';

export default function PurchaseBar({plan, checkout}) {
  // Offline, the store could charge for a purchase that the server cannot confirm.
  const isOnline = useSelector(selectIsOnline);
  return (
    <>
      {Boolean(checkout.errorMessage) && (
        <Notice isError message={checkout.errorMessage} />
      )}
      <Text variant="bodyBold" align="center">
        {describeCharge(plan)}
      </Text>
      <Button
        label={describePurchaseAction(plan)}
        isBusy={checkout.isPurchasing}
        disabled={!isOnline || checkout.isRestoring}
        onPress={() => checkout.purchase(plan.id)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Renews automatically. Cancel any time.
      </Text>
    </>
  );
}
