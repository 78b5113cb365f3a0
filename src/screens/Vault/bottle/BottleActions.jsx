import {useNavigation} from '@react-navigation/native';
import {GONE_STATUSES, isOwned, STATUS_LABELS} from '@spritzfolk/rules/bottles';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import IconButton from '../../../components/IconButton';
import {useToast} from '../../../hooks/useToast';
import {updateBottle} from '../../../store/vault/actions';
import DeleteBottleDialog from '../DeleteBottleDialog';

const GONE_ICONS = {
  finished: 'bottle-tonic-outline',
  sold: 'tag-outline',
  givenAway: 'gift-outline',
};

/** The header's buttons, and the menu behind the last. */
export default function BottleActions({bottle}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const {id: bottleId, isFavorite} = bottle;

  const goneActions = GONE_STATUSES.map(status => ({
    label: `Mark as ${STATUS_LABELS[status].toLowerCase()}`,
    icon: GONE_ICONS[status],
    onPress() {
      dispatch(updateBottle(bottleId, {status}));
      showToast('Moved to Gone, with its history');
    },
  }));
  const deleteAction = {
    label: 'Delete bottle',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => setIsDeleting(true),
  };

  return (
    <>
      {!bottle.isReadOnly && (
        <>
          <IconButton
            icon={isFavorite ? 'heart' : 'heart-outline'}
            label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
            color={isFavorite ? 'danger' : 'text'}
            onPress={() =>
              dispatch(updateBottle(bottleId, {isFavorite: !isFavorite}))
            }
          />
          <IconButton
            icon="pencil-outline"
            label="Edit bottle"
            onPress={() => navigation.navigate('BottleEditor', {bottleId})}
          />
        </>
      )}
      <IconButton
        icon="dots-horizontal"
        label="More options"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title="This bottle"
          actions={[...(isOwned(bottle) ? goneActions : []), deleteAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isDeleting && (
        <DeleteBottleDialog
          bottle={bottle}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
