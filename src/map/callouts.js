// Finds room for one headline card, joined to its point by a straight stem.
// Everything is in pixels from that point, and a rectangle is { left, top, right, bottom }.

export const DOT_RADIUS = 5;
export const LONGEST_STEM = 128;
const GAP = 3;
const SHORTEST_STEM = 10;
/** The stem meets the card at least this far from its rounded corners. */
const CORNER = 12;
/** A card off to one side, or in its narrow shape, must save this much stem to be preferred. */
const OFF_CENTER_COST = 4;
const NARROW_COST = 40;

/** Each side has its own axes, so that one search serves all four: `near` to `far` runs away from the point. */
const SIDES = [
  { sign: -1, near: 'bottom', far: 'top', low: 'left', high: 'right', depth: 'height', breadth: 'width' },
  { sign: 1, near: 'left', far: 'right', low: 'top', high: 'bottom', depth: 'width', breadth: 'height' },
  { sign: -1, near: 'right', far: 'left', low: 'top', high: 'bottom', depth: 'width', breadth: 'height' },
  { sign: 1, near: 'top', far: 'bottom', low: 'left', high: 'right', depth: 'height', breadth: 'width' },
];

const rectOn = (side, near, far, low, high) => ({
  [side.near]: near * side.sign,
  [side.far]: far * side.sign,
  [side.low]: low,
  [side.high]: high,
});

/** The obstacles on one side, nearest first, and how far a stem can run before it meets one. */
function lookTowards(side, obstacles, shapes) {
  const depth = LONGEST_STEM + Math.max(...shapes.map((shape) => shape[side.depth]));
  const breadth = Math.max(...shapes.map((shape) => shape[side.breadth]));
  const ahead = [];
  let clearRun = LONGEST_STEM;
  for (const rect of obstacles) {
    const near = rect[side.near] * side.sign - GAP;
    const far = rect[side.far] * side.sign + GAP;
    if (far <= 0 || near >= depth) continue;
    const low = rect[side.low] - GAP;
    const high = rect[side.high] + GAP;
    if (low >= breadth || high <= -breadth) continue;
    if (low < DOT_RADIUS && high > -DOT_RADIUS && near < clearRun) clearRun = near;
    ahead.push({ near, far, low, high });
  }
  return { ahead: ahead.sort((a, b) => a.near - b.near), clearRun };
}

/** The shortest stem at which a card that spans `low` to `high` is clear. */
function stemThatClears(ahead, low, high, depth) {
  let stem = SHORTEST_STEM;
  for (const obstacle of ahead) {
    if (obstacle.near >= stem + depth || stem > LONGEST_STEM) break;
    if (obstacle.low < high && obstacle.high > low && obstacle.far > stem) stem = obstacle.far;
  }
  return stem;
}

/** Where the card's low edge may go: centred, at either extreme, or just past an obstacle; always within the view. */
function slidesFor(ahead, breadth, viewLow, viewHigh) {
  const least = Math.max(CORNER - breadth, viewLow);
  const most = Math.min(-CORNER, viewHigh - breadth);
  if (least > most) return [];
  const slides = [Math.min(most, Math.max(least, -breadth / 2)), least, most];
  for (const { high } of ahead) if (high > least && high < most) slides.push(high);
  return slides;
}

/**
 * The best place for a card in one of `shapes` (best first), inside `view` and clear of `obstacles`.
 * Returns `{ card, stem, shape }`, or null if there is no room. The stem's rectangle takes in the dot at the point.
 */
export function findCallout(shapes, obstacles, view) {
  let best = null;
  for (const side of SIDES) {
    const { ahead, clearRun } = lookTowards(side, obstacles, shapes);
    shapes.forEach((shape, shapeIndex) => {
      const depth = shape[side.depth];
      const breadth = shape[side.breadth];
      const longest = Math.min(clearRun, view[side.far] * side.sign - depth);
      if (longest < SHORTEST_STEM) return;
      slidesFor(ahead, breadth, view[side.low], view[side.high]).forEach((low, slideIndex) => {
        const stem = stemThatClears(ahead, low, low + breadth, depth);
        const cost = stem + shapeIndex * NARROW_COST + (slideIndex > 0 ? OFF_CENTER_COST : 0);
        if (stem <= longest && !(best?.cost <= cost)) best = { cost, side, shape, stem, low };
      });
    });
  }
  if (!best) return null;
  const { side, shape, stem, low } = best;
  return {
    shape,
    card: rectOn(side, stem, stem + shape[side.depth], low, low + shape[side.breadth]),
    stem: rectOn(side, -DOT_RADIUS, stem, -DOT_RADIUS, DOT_RADIUS),
  };
}
