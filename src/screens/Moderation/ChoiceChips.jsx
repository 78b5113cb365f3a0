import Chip, {ChipGroup} from '../../components/Chip';

/** A single choice among `options`, which are `[{value, label}]`. */
export default function ChoiceChips({label, options, value, onChange, style}) {
  return (
    <ChipGroup role="radiogroup" aria-label={label} style={style}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
