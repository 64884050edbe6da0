import { StyleSheet, View } from 'react-native';
import { LAYER_RAMPS } from '../../map/analysisLayers';
import { useT } from '../../stores/settings';
import AppText from '../base/AppText';
import Card from '../base/Card';

/** `onCover` gets the rectangle of the map that it hides. */
export default function LayerLegend({ names, onCover }) {
  const t = useT();
  const report = ({ x, y, width, height }) => onCover({ left: x, top: y, right: x + width, bottom: y + height });
  return (
    <Card testID="legend" style={styles.legend} onLayout={({ nativeEvent }) => report(nativeEvent.layout)}>
      {names.map((name) => (
        <View key={name}>
          <AppText type="caption" strong maxFontSizeMultiplier={1.3}>
            {t(`layers.${name}.legend`)}
          </AppText>
          <View style={styles.scale}>
            <AppText type="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
              {t(name === 'tone' ? 'layers.negative' : 'layers.fewer')}
            </AppText>
            <View style={styles.ramp}>
              {LAYER_RAMPS[name].map((backgroundColor) => (
                <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
              ))}
            </View>
            <AppText type="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
              {t(name === 'tone' ? 'layers.positive' : 'layers.more')}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: 12, bottom: 12, padding: 8, gap: 6, pointerEvents: 'none' },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  ramp: { flexGrow: 1, minWidth: 60, flexDirection: 'row' },
  swatch: { flex: 1, height: 8 },
});
