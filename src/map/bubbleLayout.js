import { discSizeFor, LARGEST_DISC, measureHeadline } from './bubbleMetrics.js';
import { findCallout } from './callouts.js';
import { ZOOM_STEP, zoomStepOf } from './clusters.js';
import { projectorFor } from './projection.js';
import { overlaps, shifted, squareOf } from './rects.js';

export const MOST_BUBBLES = 100;
/** Bubbles this far outside the view are mounted too, ready for a pan. */
const MARGIN = 120;
/** A headline stays put until a pan has pushed this much of it out of view. */
const TOLERATED_CUT = 48;
/** A new headline keeps this far from the edge of the view. */
const EDGE = 4;
const NEARBY = { longest: 72, sway: 0 };
/** The biggest bubbles may look further for room, on slanted stems too. It is slow, and many such stems would tangle. */
const FAR = { longest: 136, sway: 90 };
const BIGGEST_FEW = 5;

const areNeighbours = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) < NEARBY.longest;

/** The clusters in and around the view. If more than can be mounted are in it, they are merged as if zoomed out. */
function spotsInView(clustersAt, view) {
  const project = projectorFor(view);
  for (let step = zoomStepOf(view.zoom); ; step -= ZOOM_STEP) {
    const spots = [];
    for (const cluster of clustersAt(step)) {
      const { x, y } = project(cluster);
      const outside = Math.max(-x, -y, x - view.width, y - view.height);
      if (outside <= MARGIN) {
        spots.push({ cluster, x, y, outside, disc: [squareOf(discSizeFor(cluster.count) / 2)], callout: null });
      }
    }
    spots.sort((a, b) => a.outside - b.outside);
    if (spots.length <= MOST_BUBBLES || spots[MOST_BUBBLES].outside > LARGEST_DISC / 2)
      return spots.slice(0, MOST_BUBBLES);
  }
}

const partsOf = ({ callout, disc }) => callout?.parts ?? disc;

/**
 * What the other bubbles cover, as seen from this one's point, at any zoom within the step: points drift apart as
 * the map zooms while cards keep their size, and the layout must hold until the next step.
 */
function obstaclesAround(spot, spots, zoom) {
  const closest = 2 ** (zoomStepOf(zoom) - zoom);
  const furthest = closest * 2 ** ZOOM_STEP;
  const obstacles = [];
  for (const other of spots) {
    if (other === spot) continue;
    const x = other.x - spot.x;
    const y = other.y - spot.y;
    for (const { left, top, right, bottom } of partsOf(other)) {
      obstacles.push({
        left: left + x * (x < 0 ? furthest : closest),
        right: right + x * (x < 0 ? closest : furthest),
        top: top + y * (y < 0 ? furthest : closest),
        bottom: bottom + y * (y < 0 ? closest : furthest),
      });
    }
  }
  return obstacles;
}

/** Gives each spot its callout from before, if that still fits its headline, the view and the other bubbles. */
function keepCallouts(spots, previous, view, shapesOf) {
  const calloutsBefore = new Map(previous.map(({ cluster, callout }) => [cluster.key, callout]));
  for (const spot of spots) {
    const callout = calloutsBefore.get(spot.cluster.key);
    if (!callout) continue;
    const { left, top, right, bottom } = shifted(callout.card, spot.x, spot.y);
    const cut = Math.max(-left, -top, right - view.width, bottom - view.height);
    const shape = shapesOf(spot).find(
      ({ width, height }) => width === callout.shape.width && height === callout.shape.height,
    );
    if (shape && cut <= TOLERATED_CUT) spot.callout = { ...callout, shape };
  }
  const collides = (spot) =>
    obstaclesAround(spot, spots, view.zoom).some((rect) => partsOf(spot).some((part) => overlaps(part, rect)));
  // One that gives way becomes a disc, which may in turn be in another's way.
  for (let loser; (loser = spots.findLast((spot) => spot.callout && collides(spot)));) loser.callout = null;
}

/**
 * Gives each cluster in view a bubble: a card with its headline on a free side, biggest and newest first, or else a
 * disc with its count. `previous` is the last result, whose cards stay put. Cards avoid the `controls` on screen.
 * Returns `[{ cluster, callout, parts }]`, with `parts` the rectangles that it covers, in pixels from the cluster's point.
 */
export function layOutBubbles(clustersAt, view, { previous = [], controls = [], textScale = 1 } = {}) {
  const spots = spotsInView(clustersAt, view);
  spots.sort(({ cluster: a }, { cluster: b }) => b.count - a.count || b.top.publishedAt - a.top.publishedAt);
  const shapesOf = (spot) => measureHeadline(spot.cluster.top, textScale);
  keepCallouts(spots, previous, view, shapesOf);

  const room = { left: EDGE, top: EDGE, right: view.width - EDGE, bottom: view.height - EDGE };
  function tryCallout(spot, reach) {
    const fromSpot = (rect) => shifted(rect, -spot.x, -spot.y);
    const obstacles = obstaclesAround(spot, spots, view.zoom).concat(controls.map(fromSpot));
    spot.callout = findCallout(shapesOf(spot), obstacles, fromSpot(room), reach);
    return spot.callout;
  }

  // A card takes the place of its disc, which may make room for a neighbour that was passed over.
  const passedOver = [];
  for (const [rank, spot] of spots.filter(({ outside }) => outside <= 0).entries()) {
    if (spot.callout) continue;
    if (!tryCallout(spot, rank < BIGGEST_FEW ? FAR : NEARBY)) passedOver.push(spot);
    else for (const other of passedOver) if (!other.callout && areNeighbours(spot, other)) tryCallout(other, NEARBY);
  }
  return spots.map((spot) => ({ cluster: spot.cluster, callout: spot.callout, parts: partsOf(spot) }));
}

/** A `layOutBubbles` that remembers its last result across pans, until the zoom, the stories or the controls change. */
export function createSteadyLayout() {
  let last = { scene: null, bubbles: [] };
  return (clustersAt, view, options) => {
    const counts = clustersAt(zoomStepOf(view.zoom)).map(({ count }) => count);
    const scene = JSON.stringify([view.zoom.toFixed(3), counts, options?.controls]);
    const previous = scene === last.scene ? last.bubbles : [];
    last = { scene, bubbles: layOutBubbles(clustersAt, view, { ...options, previous }) };
    return last.bubbles;
  };
}
