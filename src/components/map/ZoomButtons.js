import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../config/theme';
import { useT } from '../../stores/settings';
import Card from '../base/Card';
import IconButton from '../base/IconButton';

const INSET = 12;

/** Where the buttons stand in a view, so that headlines can keep clear. */
export const zoomButtonsRect = ({ width, height }) => ({
  left: width - INSET - TOUCH_SIZE,
  top: height - INSET - 2 * TOUCH_SIZE,
  right: width,
  bottom: height,
});

export default function ZoomButtons({ onZoomBy }) {
  const t = useT();
  return (
    <Card style={styles.buttons}>
      <IconButton icon="add" label={t('map.zoomIn')} onPress={() => onZoomBy(1)} />
      <IconButton icon="remove" label={t('map.zoomOut')} onPress={() => onZoomBy(-1)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: INSET, bottom: INSET, padding: 0, gap: 0 },
});
