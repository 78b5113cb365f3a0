import {parseFill, parsePrice, parseSize} from '@spritzfolk/rules/bottleInput';
import {useState} from 'react';

import Button from '../../components/Button';
import Chip, {ChipGroup} from '../../components/Chip';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {describeRow} from './describeDraft';
import {convertToBottle} from './drafts';

function DraftForm({draft, onChange, onSearch, onClose}) {
  const {sizeMl, fillPct, purchasePrice, currency} = convertToBottle(draft);
  const [texts, setTexts] = useState({
    size: String(sizeMl),
    fill: String(fillPct),
    price: String(purchasePrice ?? ''),
  });
  const [showsErrors, setShowsErrors] = useState(false);
  const results = {
    size: parseSize(texts.size),
    fill: parseFill(texts.fill),
    price: parsePrice(texts.price, currency),
  };

  /** Returns false, and shows the errors, when a field is invalid. */
  function saveForm(otherChanges) {
    if (Object.values(results).some(({error}) => error)) {
      setShowsErrors(true);
      return false;
    }
    onChange(draft.id, {
      sizeMl: results.size.value,
      fillPct: results.fill.value,
      purchasePrice: results.price.value.amount,
      currency: results.price.value.currency,
      isEdited: true,
      ...otherChanges,
    });
    onClose();
    return true;
  }

  const renderField = (name, label, inputMode) => (
    <TextField
      label={label}
      inputMode={inputMode}
      selectTextOnFocus
      value={texts[name]}
      errorMessage={showsErrors ? results[name].error : null}
      onChangeText={text => setTexts({...texts, [name]: text})}
    />
  );

  return (
    <>
      <Text variant="bodyBold">{describeRow(draft.row)}</Text>
      <ChipGroup>
        <Chip
          label="Search the library"
          icon="magnify"
          onPress={() => saveForm() && onSearch(draft)}
        />
        {!draft.fragrance?.isPrivate && (
          <Chip
            label="Keep as written"
            onPress={() =>
              saveForm({fragrance: draft.privateFragrance, isSelected: true})
            }
          />
        )}
      </ChipGroup>
      {renderField('size', 'Size (ml)', 'decimal')}
      {renderField('fill', 'Fill (%)', 'numeric')}
      {renderField('price', `Purchase price (${currency})`, 'decimal')}
      <Button label="Done" onPress={saveForm} />
    </>
  );
}

export default function DraftSheet(props) {
  return (
    <Sheet title={`Row ${props.draft.row.rowNumber}`} onClose={props.onClose}>
      <DraftForm {...props} />
    </Sheet>
  );
}
