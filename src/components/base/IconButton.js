import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../config/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, tone, size, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
