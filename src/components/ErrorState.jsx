import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({error, onRetry}) {
  if (error.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={error.message}
        message="It may have been removed."
      />
    );
  }
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : 'That didn’t load'}
      message={
        isOffline ? 'This will load when you’re back online.' : error.message
      }>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
