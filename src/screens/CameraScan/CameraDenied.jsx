import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {useDevice} from '../../device/DeviceContext';

export default function CameraDenied() {
  const {permissions} = useDevice();
  return (
    <EmptyState
      icon="camera-off-outline"
      title="Camera access is off"
      message="Spritzfolk needs the camera to read a bottle’s label.">
      <Button label="Open Settings" onPress={permissions.openSettings} />
    </EmptyState>
  );
}
