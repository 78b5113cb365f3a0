import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from './Button';

/** Sits at the foot of a scrolling screen. */
export default function LegalLinks() {
  const navigation = useNavigation();
  const openDocument = slug => navigation.navigate('Document', {slug});
  return (
    <View style={styles.links}>
      <Button
        label="Terms"
        variant="text"
        isCompact
        onPress={() => openDocument('terms')}
      />
      <Button
        label="Privacy"
        variant="text"
        isCompact
        onPress={() => openDocument('privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', justifyContent: 'center', marginTop: 'auto'},
});
