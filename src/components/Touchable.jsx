import {Pressable, StyleSheet} from 'react-native';

/** A Pressable that has the button role and dims while pressed. */
export default function Touchable({style, ...props}) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
