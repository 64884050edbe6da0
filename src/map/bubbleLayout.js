import { DISC_SIZE, measureHeadline } from './bubbleMetrics.js';
import { ZOOM_STEP, zoomStepOf } from './clusters.js';
import { projectorFor } from './projection.js';

export const MOST_BUBBLES = 100;
/** Bubbles this far outside the view are mounted too, ready for a pan. */
const MARGIN = 120;
/** A headline keeps its side until a pan has pushed this much of it out of view. */
const TOLERATED_CUT = 48;
const GAP = 2;
const HALF_DISC = DISC_SIZE / 2;

/** Where the headline extends from its disc: right or left, then level, down or up. */
const SIDES = ['level', 'down', 'up'].flatMap((vertical) => ['right', 'left'].map((across) => ({ across, vertical })));
const DISC_BOX = { left: -HALF_DISC, top: -HALF_DISC, width: DISC_SIZE, height: DISC_SIZE };

/** Relative to the bubble's point. Every box holds its own point, so zooming in can only part boxes further. */
function boxFor({ across, vertical }, { width, height }) {
  const top = vertical === 'level' ? -height / 2 : vertical === 'down' ? -HALF_DISC : HALF_DISC - height;
  return { left: across === 'right' ? -HALF_DISC : HALF_DISC - width, top, width, height };
}

const rectAt = ({ x, y }, { left, top, width, height }) => ({
  left: x + left,
  top: y + top,
  right: x + left + width,
  bottom: y + top + height,
});

const touches = (a, b) =>
  a.left < b.right + GAP && b.left < a.right + GAP && a.top < b.bottom + GAP && b.top < a.bottom + GAP;

/** How far the rectangle sticks out of the view. */
const overhang = (rect, view) => Math.max(-rect.left, -rect.top, rect.right - view.width, rect.bottom - view.height);

/** The clusters in and around the view. If more than can be mounted are in it, they are merged as if zoomed out. */
function spotsInView(clustersAt, view) {
  const project = projectorFor(view);
  const layoutStep = zoomStepOf(view.zoom);
  // Collisions are judged at the step's own zoom, where bubbles are closest, so they hold until the next step.
  const shrink = 2 ** (layoutStep - view.zoom);
  for (let step = layoutStep; ; step -= ZOOM_STEP) {
    const spots = [];
    for (const cluster of clustersAt(step)) {
      const screen = project(cluster);
      const outside = Math.max(-screen.x, -screen.y, screen.x - view.width, screen.y - view.height);
      if (outside > MARGIN) continue;
      const tightest = { x: screen.x * shrink, y: screen.y * shrink };
      spots.push({ cluster, screen, tightest, outside, rect: rectAt(tightest, DISC_BOX), label: null });
    }
    spots.sort((a, b) => a.outside - b.outside);
    if (spots.length <= MOST_BUBBLES || spots[MOST_BUBBLES].outside > HALF_DISC) return spots.slice(0, MOST_BUBBLES);
  }
}

/**
 * Gives each cluster in view a bubble: its headline on a free side, biggest and newest first, or just its count.
 * `previous` is the last result, whose headlines stay put. `controls` are rectangles on screen that headlines avoid.
 * Returns `[{ cluster, box, label }]`, where `label` is null or `{ headline, lines, side, shapeIndex }`.
 */
export function layOutBubbles(clustersAt, view, { previous = [], controls = [], textScale = 1 } = {}) {
  const spots = spotsInView(clustersAt, view);
  spots.sort(({ cluster: a }, { cluster: b }) => b.count - a.count || b.top.publishedAt - a.top.publishedAt);

  function claim(spot, { side, shapeIndex }, toleratedCut) {
    const { headline, shapes } = measureHeadline(spot.cluster.top, textScale);
    const shape = shapes[shapeIndex];
    if (!shape) return false;
    const box = boxFor(side, shape);
    const onScreen = rectAt(spot.screen, box);
    if (overhang(onScreen, view) > toleratedCut) return false;
    if (toleratedCut === 0 && controls.some((control) => touches(control, onScreen))) return false;
    const rect = rectAt(spot.tightest, box);
    for (const other of spots) if (other !== spot && touches(other.rect, rect)) return false;
    Object.assign(spot, { rect, box, label: { headline, lines: shape.lines, side, shapeIndex } });
    return true;
  }

  const labelsBefore = new Map(previous.map(({ cluster, label }) => [cluster.key, label]));
  for (const spot of spots) {
    const before = labelsBefore.get(spot.cluster.key);
    if (before) claim(spot, before, TOLERATED_CUT);
  }
  for (const spot of spots) {
    if (spot.label || spot.outside > -HALF_DISC) continue;
    [0, 1].some((shapeIndex) => SIDES.some((side) => claim(spot, { side, shapeIndex }, 0)));
  }
  return spots.map(({ cluster, box = DISC_BOX, label }) => ({ cluster, box, label }));
}

/** A `layOutBubbles` that remembers its last result for as long as the zoom step stays the same. */
export function createSteadyLayout() {
  let last = { step: null, bubbles: [] };
  return (clustersAt, view, options) => {
    const step = zoomStepOf(view.zoom);
    const previous = step === last.step ? last.bubbles : [];
    last = { step, bubbles: layOutBubbles(clustersAt, view, { ...options, previous }) };
    return last.bubbles;
  };
}
