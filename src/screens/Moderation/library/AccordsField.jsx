import {ACCORDS} from '@spritzfolk/rules/accords';
import {MAX_ACCORDS} from '@spritzfolk/rules/libraryEntries';
import {useState} from 'react';

import Button from '../../../components/Button';
import Chip, {ChipGroup} from '../../../components/Chip';
import Sheet from '../../../components/Sheet';
import {capitalize} from '../../../format';
import FieldGroup from './FieldGroup';

/** The order of `accords` is their rank, which sets the ten dimensions. */
export default function AccordsField({accords, onChange, errorMessage}) {
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = () => setIsChoosing(false);
  const toggleAccord = accord =>
    onChange(
      accords.includes(accord)
        ? accords.filter(other => other !== accord)
        : [...accords, accord],
    );

  return (
    <FieldGroup
      label="Accords"
      hint="Choose the strongest first."
      errorMessage={errorMessage}>
      <ChipGroup>
        {accords.map((accord, index) => (
          <Chip
            key={accord}
            label={`${index + 1}. ${capitalize(accord)}`}
            aria-label={`Remove ${accord}`}
            icon="close"
            onPress={() => toggleAccord(accord)}
          />
        ))}
        <Chip
          label="Choose accords"
          icon="plus"
          onPress={() => setIsChoosing(true)}
        />
      </ChipGroup>
      {isChoosing && (
        <Sheet
          title="Accords, strongest first"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}>
          <ChipGroup>
            {ACCORDS.map(accord => (
              <Chip
                key={accord}
                label={capitalize(accord)}
                isSelected={accords.includes(accord)}
                disabled={
                  accords.length >= MAX_ACCORDS && !accords.includes(accord)
                }
                onPress={() => toggleAccord(accord)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </FieldGroup>
  );
}
