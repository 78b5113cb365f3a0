import {Switch} from 'react-native-paper';

import ListRow from './ListRow';

export default function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}) {
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
        />
      }
    />
  );
}
