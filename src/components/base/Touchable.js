import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with press feedback. Its `role` defaults to `button`. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});
