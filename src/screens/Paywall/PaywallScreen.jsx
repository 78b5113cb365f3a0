import {useState} from 'react';
import {useSelector} from 'react-redux';

import Button from '../../components/Button';
import LegalLinks from '../../components/LegalLinks';
import Notice from '../../components/Notice';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useDevice} from '../../device/DeviceContext';
import {useGetPlansQuery} from '../../queries/pro';
import {selectIsPro} from '../../store/session/slice';
import FeatureList from './FeatureList';
import {getHeadline} from './features';
import PaywallHero from './PaywallHero';
import PlanPicker, {PlanPickerSkeleton} from './PlanPicker';
import {describeRenewalTerms} from './planText';
import PurchaseBar from './PurchaseBar';
import {useCheckout} from './useCheckout';

const SCREEN_PROPS = {
  title: 'Spritzfolk Pro',
  isModal: true,
  isScrollable: true,
};

function Offer({featureId}) {
  const {billing} = useDevice();
  const plansQuery = useGetPlansQuery(billing, {skip: !billing});
  const [planId, setPlanId] = useState('yearly');
  const checkout = useCheckout();
  const plan = plansQuery.isError ? null : plansQuery.data?.[planId];
  const {title, message} = getHeadline(featureId);

  return (
    <Screen
      {...SCREEN_PROPS}
      actions={
        plan && (
          <Button
            label="Restore"
            aria-label="Restore purchase"
            variant="text"
            isCompact
            isBusy={checkout.isRestoring}
            disabled={checkout.isPurchasing}
            onPress={checkout.restore}
          />
        )
      }
      footer={plan && <PurchaseBar plan={plan} checkout={checkout} />}>
      <PaywallHero title={title} message={message} />
      {billing ? (
        <QueryBoundary query={plansQuery} skeleton={<PlanPickerSkeleton />}>
          {plans => (
            <PlanPicker
              plans={plans}
              selectedId={planId}
              disabled={checkout.isPurchasing}
              onSelect={setPlanId}
            />
          )}
        </QueryBoundary>
      ) : (
        <Notice message="Purchases are unavailable in this version of Spritzfolk." />
      )}
      <FeatureList highlightedId={featureId} />
      {plan && (
        <Text variant="caption" color="textSecondary">
          {describeRenewalTerms(plan)}
        </Text>
      )}
      <LegalLinks />
    </Screen>
  );
}

export default function PaywallScreen({navigation, route}) {
  const isPro = useSelector(selectIsPro);
  if (!isPro) {
    return <Offer featureId={route.params?.feature} />;
  }
  return (
    <Screen
      {...SCREEN_PROPS}
      footer={<Button label="Continue" onPress={navigation.goBack} />}>
      <PaywallHero
        title="You have Pro"
        message="Everything below is unlocked."
      />
      <FeatureList />
    </Screen>
  );
}
