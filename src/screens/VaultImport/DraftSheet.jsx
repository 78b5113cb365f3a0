import {parseFill, parsePrice, parseSize} from '@spritzfolk/rules/bottleInput';

import Button from '../../components/Button';
import Chip, {ChipGroup} from '../../components/Chip';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {describeRow} from './describeDraft';
import {convertToBottle} from './drafts';

function createFormValues({sizeMl, fillPct, purchasePrice}) {
  return {
    size: String(sizeMl),
    fill: String(fillPct),
    price: String(purchasePrice ?? ''),
  };
}

function parseFormValues(values, currency) {
  const size = parseSize(values.size);
  const fill = parseFill(values.fill);
  const price = parsePrice(values.price, currency);
  return {
    fields: {
      sizeMl: size.value,
      fillPct: fill.value,
      purchasePrice: price.value?.amount,
      currency: price.value?.currency,
    },
    errors: {size: size.error, fill: fill.error, price: price.error},
  };
}

function DraftForm({draft, onChange, onSearch, onClose}) {
  const bottle = convertToBottle(draft);
  const {currency} = bottle;
  const form = useForm(
    () => createFormValues(bottle),
    values => parseFormValues(values, currency),
  );

  /** Returns false, and shows the errors, when a field is invalid. */
  function saveForm(otherChanges) {
    if (!form.validateForm()) {
      return false;
    }
    onChange(draft.id, {...form.fields, isEdited: true, ...otherChanges});
    onClose();
    return true;
  }

  const renderField = (name, label, inputMode) => (
    <TextField
      label={label}
      inputMode={inputMode}
      selectTextOnFocus
      {...form.getInputProps(name)}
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
