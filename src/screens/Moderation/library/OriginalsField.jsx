import {MAX_ORIGINALS} from '@spritzfolk/rules/libraryEntries';
import {useState} from 'react';

import Chip from '../../../components/Chip';
import {ChipField} from '../../../components/ChoiceFields';
import FragranceChip from '../../../components/fragrance/FragranceChip';
import FragrancePicker from '../../../components/fragrance/FragrancePicker';

export default function OriginalsField({originals, onChange}) {
  const [isPicking, setIsPicking] = useState(false);
  const listOthers = ({id}) => originals.filter(original => original.id !== id);

  return (
    <>
      <ChipField
        role="group"
        label="Known alternative to"
        hint="The originals that collectors compare this one with, if any.">
        {originals.map(original => (
          <FragranceChip
            key={original.id}
            fragrance={original}
            isRemovable
            onPress={() => onChange(listOthers(original))}
          />
        ))}
        {originals.length < MAX_ORIGINALS && (
          <Chip
            label="Add an original"
            icon="plus"
            onPress={() => setIsPicking(true)}
          />
        )}
      </ChipField>
      {isPicking && (
        <FragrancePicker
          onPick={original => onChange([...listOthers(original), original])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
