import { Text, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../config/theme';
import { placeNameOf } from '../../i18n/describe';
import { BUBBLE, DISC_SIZE } from '../../map/bubbleMetrics';
import { useT } from '../../stores/settings';
import { themedStyles } from '../base/theming';
import Touchable from '../base/Touchable';
import { MapMarker } from './MapSurface';

/** Unseen room around the bubble, which makes a bare disc big enough for a thumb. */
const SLOP = (TOUCH_SIZE - DISC_SIZE) / 2;

function Label({ label, place, unread, textScale }) {
  const styles = useStyles();
  const sized = (fontSize) => ({ fontSize: fontSize * textScale, lineHeight: BUBBLE.lineHeight * textScale });
  return (
    <View style={[styles.card, styles[label.side.across]]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.place, sized(BUBBLE.placeFontSize)]}>
        {place}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={label.lines}
        style={[unread ? styles.unreadText : styles.readText, sized(BUBBLE.fontSize)]}
      >
        {label.headline}
      </Text>
    </View>
  );
}

/** A cluster's count on a disc, filled while it holds unread news, and its top headline if there is room. */
export default function Bubble({ bubble: { cluster, box, label }, textScale, onPress }) {
  const t = useT();
  const styles = useStyles();
  const { count, top } = cluster;
  const unread = !top.read;
  const place = placeNameOf(top, t.language);
  const frame = {
    left: box.left - SLOP,
    top: box.top - SLOP,
    width: box.width + 2 * SLOP,
    height: box.height + 2 * SLOP,
  };
  const discPosition = { left: -box.left - DISC_SIZE / 2, top: -box.top - DISC_SIZE / 2 };
  return (
    <MapMarker lng={cluster.lng} lat={cluster.lat} frame={frame}>
      <Touchable
        label={t(unread ? 'map.bubbleUnread' : 'map.bubble', { count, place, title: top.title })}
        onPress={() => onPress(cluster)}
        style={styles.target}
      >
        <View testID="bubble" style={{ width: box.width, height: box.height }}>
          <View style={[styles.disc, unread && styles.unreadDisc, discPosition]}>
            <Text
              allowFontScaling={false}
              style={[styles.count, unread && styles.unreadCount, count > 999 && styles.longCount]}
            >
              {count}
            </Text>
          </View>
          {label && <Label label={label} place={place} unread={unread} textScale={textScale} />}
        </View>
      </Touchable>
    </MapMarker>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  target: { padding: SLOP },
  disc: {
    position: 'absolute',
    zIndex: 1,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    ...shadow,
  },
  unreadDisc: { backgroundColor: colors.primary, borderColor: colors.surface },
  count: { fontSize: 13, fontWeight: '700', color: colors.primary },
  unreadCount: { color: colors.onPrimary },
  longCount: { fontSize: 11 },
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: BUBBLE.padding,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow,
  },
  right: { marginLeft: DISC_SIZE / 2, paddingLeft: DISC_SIZE / 2 + BUBBLE.padding },
  left: { marginRight: DISC_SIZE / 2, paddingRight: DISC_SIZE / 2 + BUBBLE.padding },
  place: { fontWeight: '600', color: colors.primary },
  unreadText: { color: colors.text },
  readText: { color: colors.secondary },
}));
