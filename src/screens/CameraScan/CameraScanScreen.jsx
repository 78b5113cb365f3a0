import {useSelector} from 'react-redux';

import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {usePermission} from '../../device/usePermission';
import {selectIsOnline} from '../../store/connection/slice';
import CameraDenied from './CameraDenied';
import FramingTip from './FramingTip';
import ScanActions from './ScanActions';
import ScanAttempt from './ScanAttempt';
import ScanCounter from './ScanCounter';
import {useLabelScan} from './useLabelScan';

export default function CameraScanScreen() {
  const isOnline = useSelector(selectIsOnline);
  const camera = usePermission('camera');
  const {attempt, readPhoto, isReading, confirmCandidate, isConfirming} =
    useLabelScan();
  const Introduction = camera.isDenied ? CameraDenied : FramingTip;

  return (
    <Screen
      title="Scan a label"
      isScrollable
      footer={
        <ScanActions
          camera={camera}
          hasCandidates={attempt?.scan?.candidates.length > 0}
          canSendPhoto={isOnline && !isReading && !isConfirming}
          onPhoto={readPhoto}
        />
      }>
      <ScanCounter />
      {!isOnline && !attempt?.error && (
        <Notice
          icon="cloud-off-outline"
          message="Scanning needs a connection. You can scan a saved photo once you’re back online."
        />
      )}
      {attempt ? (
        <ScanAttempt
          attempt={attempt}
          isConfirming={isConfirming}
          onConfirm={confirmCandidate}
          onRetry={() => readPhoto(attempt.photo)}
        />
      ) : (
        <Introduction />
      )}
    </Screen>
  );
}
