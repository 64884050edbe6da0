import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be tapped: it has a role and a label, and dims while pressed. */
export default function Touchable({ label, role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
