import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import Button from '../../../components/Button';
import {useAddToVault, useRequireFreeSlot} from '../../../hooks/useAddToVault';
import VaultFragrancePicker from '../VaultFragrancePicker';

/** Opens the search for a new bottle of `status`. Other props go to the button. */
export default function AddBottleButton({status, ...buttonProps}) {
  const navigation = useNavigation();
  const addToVault = useAddToVault();
  const requireFreeSlot = useRequireFreeSlot();
  const [isPicking, setIsPicking] = useState(false);

  function openPicker() {
    if (status !== 'owned' || requireFreeSlot()) {
      setIsPicking(true);
    }
  }

  return (
    <>
      <Button variant="secondary" onPress={openPicker} {...buttonProps} />
      {isPicking && (
        <VaultFragrancePicker
          onPick={fragrance => addToVault(fragrance, {status})}
          onCreate={name =>
            navigation.navigate('PrivateFragrance', {name, status})
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
