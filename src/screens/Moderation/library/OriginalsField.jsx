import {MAX_ORIGINALS} from '@spritzfolk/rules/libraryEntries';
import {useState} from 'react';

import Chip, {ChipGroup} from '../../../components/Chip';
import FragranceChip from '../../../components/fragrance/FragranceChip';
import FragrancePicker from '../../../components/fragrance/FragrancePicker';
import FieldGroup from './FieldGroup';

export default function OriginalsField({originals, onChange}) {
  const [isPicking, setIsPicking] = useState(false);
  const listOthers = ({id}) => originals.filter(original => original.id !== id);

  return (
    <FieldGroup
      label="Known alternative to"
      hint="The originals that collectors compare this one with, if any.">
      <ChipGroup>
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
      </ChipGroup>
      {isPicking && (
        <FragrancePicker
          onPick={original => onChange([...listOthers(original), original])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldGroup>
  );
}
