import {useNavigation} from '@react-navigation/native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import AddBottleButton from '../Vault/shelf/AddBottleButton';

export default function EmptyProfile({hasBottles}) {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="dna"
      title="Add bottles to map your profile."
      message={
        hasBottles
          ? 'Your private fragrances count once you give them accords.'
          : 'What you own and wear most shapes it, across ten dimensions.'
      }>
      <AddBottleButton label="Add a bottle" variant="primary" status="owned" />
      <Button
        label="Import a spreadsheet"
        variant="text"
        onPress={() => navigation.navigate('VaultImport')}
      />
    </EmptyState>
  );
}
