import { memo } from 'react';
import { Text, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../config/theme';
import { placeNameOf } from '../../i18n/describe';
import { BUBBLE, DISC_SIZE } from '../../map/bubbleMetrics';
import { DOT_RADIUS } from '../../map/callouts';
import { useT } from '../../stores/settings';
import { themedStyles } from '../base/theming';
import Touchable from '../base/Touchable';
import { MapMarker } from './MapSurface';

const STEM_WIDTH = 2;
const squareOf = (radius) => ({ left: -radius, top: -radius, right: radius, bottom: radius });
const DISC_TARGET = squareOf(TOUCH_SIZE / 2);
const DOT = squareOf(DOT_RADIUS);

/** A rectangle around the bubble's point as a position and size, measured from the corner of `origin`. */
const boxOf = ({ left, top, right, bottom }, origin = { left: 0, top: 0 }) => ({
  left: left - origin.left,
  top: top - origin.top,
  width: right - left,
  height: bottom - top,
});

/** The line down the middle of the room that the layout kept for the stem. */
function lineOf({ left, top, right, bottom }) {
  const half = STEM_WIDTH / 2;
  return left === -right ? { top, bottom, left: -half, right: half } : { left, right, top: -half, bottom: half };
}

const enclosing = (a, b) => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

/** Filled while the bubble holds unread news, and outlined once all is read. */
function Count({ count, unread, fontSize, style, testID }) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.count, unread && styles.unreadCount, style]}>
      <Text allowFontScaling={false} style={[styles.number, unread && styles.unreadNumber, { fontSize }]}>
        {count}
      </Text>
    </View>
  );
}

function HeadlineCard({ count, unread, place, shape, textScale }) {
  const styles = useStyles();
  const fontSize = BUBBLE.headerFontSize * textScale;
  const headlineSize = { fontSize: BUBBLE.fontSize * textScale, lineHeight: BUBBLE.lineHeight * textScale };
  return (
    <View testID="bubble" style={styles.card}>
      <View style={[styles.header, { height: BUBBLE.headerHeight * textScale }]}>
        <Count count={count} unread={unread} fontSize={fontSize} style={styles.pill} />
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.place, { fontSize }]}>
          {place}
        </Text>
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={shape.lines}
        style={[unread ? styles.unreadText : styles.readText, headlineSize]}
      >
        {shape.headline}
      </Text>
    </View>
  );
}

/** A cluster on the map: a card with its count and top headline, on a stem, or a disc with the count alone. */
function Bubble({ bubble: { cluster, callout }, textScale, onPress }) {
  const t = useT();
  const styles = useStyles();
  const { count, top } = cluster;
  const unread = !top.read;
  // The name is that of the place under the dot, though the top headline may be from a neighbour.
  const name = placeNameOf(cluster.seed.top, t.language);
  const place = cluster.points.length > 1 ? t('map.andNearby', { place: name }) : name;
  const extent = callout ? enclosing(callout.card, callout.stem) : DISC_TARGET;
  const frame = boxOf(extent);
  return (
    <MapMarker lng={cluster.lng} lat={cluster.lat} frame={frame} inFront={!callout}>
      <View style={[styles.frame, { width: frame.width, height: frame.height }]}>
        {callout && <View style={[styles.stem, boxOf(lineOf(callout.stem), extent)]} />}
        {callout && <View style={[styles.dot, boxOf(DOT, extent)]} />}
        <Touchable
          label={t(unread ? 'map.bubbleUnread' : 'map.bubble', { count, place, title: top.title })}
          onPress={() => onPress(cluster)}
          style={[styles.target, boxOf(callout?.card ?? DISC_TARGET, extent)]}
        >
          {callout ? (
            <HeadlineCard count={count} unread={unread} place={place} shape={callout.shape} textScale={textScale} />
          ) : (
            <Count testID="bubble" count={count} unread={unread} fontSize={count > 999 ? 11 : 13} style={styles.disc} />
          )}
        </Touchable>
      </View>
    </MapMarker>
  );
}

export default memo(Bubble);

const useStyles = themedStyles(({ colors, shadow }) => ({
  frame: { pointerEvents: 'box-none' },
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  stem: { position: 'absolute', backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    borderRadius: DOT_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  unreadCount: { backgroundColor: colors.primary },
  number: { fontWeight: '700', color: colors.primary, includeFontPadding: false },
  unreadNumber: { color: colors.onPrimary },
  disc: { width: DISC_SIZE, height: DISC_SIZE, ...shadow },
  pill: { minWidth: 20, height: '90%', paddingHorizontal: 3 },
  card: {
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    padding: BUBBLE.padding,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadow,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  place: { flex: 1, fontWeight: '600', color: colors.primary },
  unreadText: { color: colors.text },
  readText: { color: colors.secondary },
}));
