import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Candidates from './Candidates';
import ReadingProgress from './ReadingProgress';

export default function ScanAttempt({
  attempt: {photo, progress, scan, error},
  isConfirming,
  onConfirm,
  onRetry,
}) {
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="That scan didn’t finish"
        message={error.message}>
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (!scan) {
    return <ReadingProgress photo={photo} progress={progress} />;
  }
  if (scan.candidates.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title="No match this time"
        message="Move closer, try the box, or search by name."
      />
    );
  }
  return (
    <Candidates
      photo={photo}
      scan={scan}
      isConfirming={isConfirming}
      onConfirm={onConfirm}
    />
  );
}
