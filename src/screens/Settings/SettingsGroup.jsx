import {View} from 'react-native';

import ListHeading from '../../components/ListHeading';

export default function SettingsGroup({title, children}) {
  return (
    <View>
      <ListHeading title={title} />
      {children}
    </View>
  );
}
