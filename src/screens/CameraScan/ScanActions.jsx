import {StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import {useDevice} from '../../device/DeviceContext';
import {usePermission} from '../../device/usePermission';
import {spacing} from '../../theme';
import AddBottleButton from '../Vault/shelf/AddBottleButton';
import {useRequireScan} from './useOpenScan';

/** @param camera The result of `usePermission('camera')`. */
export default function ScanActions({
  camera,
  hasCandidates,
  canSendPhoto,
  onPhoto,
}) {
  const {picker} = useDevice();
  const photos = usePermission('photos');
  const requireScan = useRequireScan();

  async function pickPhoto(permission, openPicker) {
    if (requireScan() && (await permission.requestPermission())) {
      const [photo] = await openPicker();
      if (photo) {
        onPhoto(photo);
      }
    }
  }

  return (
    <>
      <View style={styles.row}>
        {!photos.isDenied && (
          <Button
            label="Choose photo"
            variant="secondary"
            disabled={!canSendPhoto}
            onPress={() => pickPhoto(photos, () => picker.pickPhotos(1))}
            style={styles.button}
          />
        )}
        {!camera.isDenied && (
          <Button
            label={hasCandidates ? 'Retake' : 'Take photo'}
            variant={hasCandidates ? 'secondary' : 'primary'}
            disabled={!canSendPhoto}
            onPress={() => pickPhoto(camera, picker.takePhoto)}
            style={styles.button}
          />
        )}
      </View>
      <AddBottleButton
        label="Search by name"
        icon="magnify"
        variant="text"
        isCompact
        status="owned"
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
