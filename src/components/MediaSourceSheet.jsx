import {useDevice} from '../device/DeviceContext';
import {usePermission} from '../device/usePermission';
import {useAsyncAction} from '../hooks/useAsyncAction';
import ActionSheet from './ActionSheet';

const LABELS = {
  photo: {
    title: 'Add a photo',
    library: 'Choose from library',
    camera: 'Take a photo',
  },
  video: {
    title: 'Add a video',
    library: 'Choose from library',
    camera: 'Record a video',
  },
};

/**
 * Offers the library and the camera, and leaves out whichever is denied.
 * @param onPick Called with one or more assets.
 */
export default function MediaSourceSheet({
  kind,
  maxCount = 1,
  extraAction,
  onPick,
  onClose,
}) {
  const {picker, permissions} = useDevice();
  const photos = usePermission('photos');
  const camera = usePermission('camera');
  const isVideo = kind === 'video';

  const [pickAssets] = useAsyncAction(async (permission, openPicker) => {
    if (!(await permission.requestPermission())) {
      throw new Error(
        'Spritzfolk doesn’t have access. You can allow it in Settings.',
      );
    }
    const assets = await openPicker(maxCount);
    if (assets.length > 0) {
      onPick(assets);
    }
  });

  const deniedNames = [
    photos.isDenied && 'your photos',
    camera.isDenied && 'the camera',
  ].filter(Boolean);
  const actions = [
    !photos.isDenied && {
      label: LABELS[kind].library,
      icon: 'image-multiple-outline',
      onPress: () =>
        pickAssets(photos, isVideo ? picker.pickVideo : picker.pickPhotos),
    },
    !camera.isDenied && {
      label: LABELS[kind].camera,
      icon: 'camera-outline',
      onPress: () =>
        pickAssets(camera, isVideo ? picker.recordVideo : picker.takePhoto),
    },
    deniedNames.length > 0 && {
      label: 'Open Settings',
      description: `Spritzfolk has no access to ${deniedNames.join(' or ')}.`,
      icon: 'cog-outline',
      onPress: permissions.openSettings,
    },
    extraAction,
  ];

  return (
    <ActionSheet
      title={LABELS[kind].title}
      actions={actions}
      onClose={onClose}
    />
  );
}
