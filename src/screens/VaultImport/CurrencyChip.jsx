import {parseCurrency} from '@spritzfolk/rules/bottleInput';
import {CURRENCY_NAMES} from '@spritzfolk/rules/money';
import {useState} from 'react';

import Button from '../../components/Button';
import Chip, {ChipGroup} from '../../components/Chip';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';

function CurrencyForm({currency, onChange, onClose}) {
  const [text, setText] = useState(currency);
  const {value, error} = parseCurrency(text);

  function saveCurrency() {
    onChange(value);
    onClose();
  }

  return (
    <>
      <TextField
        label="Currency"
        hint={error ?? CURRENCY_NAMES.get(value)}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        value={text}
        onChangeText={setText}
      />
      <Button label="Done" disabled={Boolean(error)} onPress={saveCurrency} />
    </>
  );
}

/** Shows and changes the currency of the prices that state none. */
export default function CurrencyChip({currency, onChange}) {
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  return (
    <ChipGroup>
      <Chip
        label={`Prices read as ${currency}`}
        icon="pencil-outline"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title="What did you pay in?" onClose={closeSheet}>
          <CurrencyForm
            currency={currency}
            onChange={onChange}
            onClose={closeSheet}
          />
        </Sheet>
      )}
    </ChipGroup>
  );
}
