import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FragrancePicker from '../../components/fragrance/FragrancePicker';
import {useAddToVault} from '../../hooks/useAddToVault';

export default function EmptyProfile({hasBottles}) {
  const navigation = useNavigation();
  const addToVault = useAddToVault();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <EmptyState
      icon="dna"
      title="Add bottles to map your profile."
      message={
        hasBottles
          ? 'Your private fragrances count once you give them accords.'
          : 'What you own and wear most shapes it, across ten dimensions.'
      }>
      <Button label="Add a bottle" onPress={() => setIsPicking(true)} />
      <Button
        label="Import a spreadsheet"
        variant="text"
        onPress={() => navigation.navigate('VaultImport')}
      />
      {isPicking && (
        <FragrancePicker
          onPick={addToVault}
          onClose={() => setIsPicking(false)}
        />
      )}
    </EmptyState>
  );
}
