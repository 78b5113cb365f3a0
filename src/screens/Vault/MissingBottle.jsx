import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';

export default function MissingBottle() {
  return (
    <Screen title="Bottle">
      <EmptyState
        icon="bottle-tonic-outline"
        title="This bottle isn’t in your Vault"
        message="It may have been deleted."
      />
    </Screen>
  );
}
