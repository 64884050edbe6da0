// Finds room for one headline card, joined to its point by a stem. Everything is in pixels from that point.
import { overlaps, squareOf } from './rects.js';

export const DOT_RADIUS = 5;
export const STEM_WIDTH = 2;
export const DOT = squareOf(DOT_RADIUS);
const GAP = 3;
const SHORTEST_STEM = 10;
/** The stem meets the card at least this far from its rounded corners. */
const CORNER = 12;
/** A slanted stem is covered by a chain of boxes, none wider than this across the stem. */
const LINK = 8;
/** A card off to one side, in its next shape or on a slant must save this much stem to be preferred. */
const OFF_CENTER_COST = 4;
const NEXT_SHAPE_COST = 30;
const SLANT_COST = 20;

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

/** The obstacles on one side, nearest first, and how far a straight stem can run before it meets one. */
function lookTowards(side, obstacles, shapes, reach) {
  const { sign, near: nearEdge, far: farEdge, low: lowEdge, high: highEdge } = side;
  const { longest, sway } = reach;
  const depth = Math.max(...shapes.map((shape) => shape[side.depth]));
  const breadth = sway + Math.max(...shapes.map((shape) => shape[side.breadth]));
  const ahead = [];
  let clearRun = longest;
  for (const rect of obstacles) {
    const far = rect[farEdge] * sign + GAP;
    if (far <= 0) continue;
    const near = rect[nearEdge] * sign - GAP;
    if (near >= depth + (sway > 0 ? longest : clearRun)) continue;
    const low = rect[lowEdge] - GAP;
    const high = rect[highEdge] + GAP;
    if (low >= breadth || high <= -breadth) continue;
    if (low < STEM_WIDTH && high > -STEM_WIDTH && near < clearRun) clearRun = near;
    ahead.push({ near, far, low, high });
  }
  return { ahead: ahead.sort((a, b) => a.near - b.near), clearRun };
}

/** The shortest distance, from `least` on, at which a card that spans `low` to `high` is clear. It gives up past `most`. */
function distanceThatClears(ahead, least, most, low, high, depth) {
  let distance = least;
  for (let index = 0; index < ahead.length; index += 1) {
    const obstacle = ahead[index];
    if (obstacle.low >= high || obstacle.high <= low || obstacle.far <= distance) continue;
    if (obstacle.near >= distance + depth) break;
    distance = obstacle.far;
    if (distance > most) break;
  }
  return distance;
}

/** Where the card's low edge may go: centred, at either extreme, or against an obstacle; always within the view. */
function slidesFor(ahead, breadth, viewLow, viewHigh, sway) {
  const least = Math.max(CORNER - breadth - sway, viewLow);
  const most = Math.min(sway - CORNER, viewHigh - breadth);
  if (least > most) return [];
  const slides = [Math.min(most, Math.max(least, -breadth / 2)), least, most];
  for (const { low, high } of ahead) {
    if (high > least && high < most) slides.push(high);
    if (sway > 0 && low - breadth > least && low - breadth < most) slides.push(low - breadth);
  }
  return slides;
}

/** Boxes that cover a stem which ends `distance` out on this side and `aside` off its axis. */
function stemOn(side, distance, aside) {
  const count = Math.ceil(Math.min(distance, Math.abs(aside)) / LINK) || 1;
  return Array.from({ length: count }, (_, index) => {
    const [from, to] = [index / count, (index + 1) / count];
    const [low, high] = aside < 0 ? [aside * to, aside * from] : [aside * from, aside * to];
    return rectOn(side, distance * from, distance * to, low - STEM_WIDTH, high + STEM_WIDTH);
  });
}

const isClear = (rects, obstacles) => rects.every((rect) => !obstacles.some((obstacle) => overlaps(rect, obstacle)));

/**
 * The best place for a card in one of `shapes` (best first), inside `view` and clear of `obstacles`. The stem may be
 * `reach.longest` long and end `reach.sway` off its axis. Returns `{ shape, card, tip, parts }`, with `tip` where the
 * stem meets the card and `parts` the rectangles that cover it all, or null if there is no room.
 */
export function findCallout(shapes, obstacles, view, reach) {
  const { longest, sway } = reach;
  let best = null;
  for (const side of SIDES) {
    const { ahead, clearRun } = lookTowards(side, obstacles, shapes, reach);
    shapes.forEach((shape, shapeIndex) => {
      const depth = shape[side.depth];
      const breadth = shape[side.breadth];
      const worthTrying = (best?.cost ?? Infinity) - shapeIndex * NEXT_SHAPE_COST;
      const furthest = Math.min(sway > 0 ? longest : clearRun, view[side.far] * side.sign - depth, worthTrying);
      if (furthest < SHORTEST_STEM) return;
      const span = breadth + sway;
      const inReach = ahead.filter(({ near, low, high }) => near < furthest + depth && low < span && high > -span);
      slidesFor(inReach, breadth, view[side.low], view[side.high], sway).forEach((low, slideIndex) => {
        const aside = Math.max(low + CORNER, Math.min(0, low + breadth - CORNER));
        const least = Math.max(SHORTEST_STEM, Math.abs(aside) / 2);
        const distance = distanceThatClears(inReach, least, furthest, low, low + breadth, depth);
        if (distance > furthest) return;
        const length = Math.hypot(distance, aside);
        const cost =
          length +
          shapeIndex * NEXT_SHAPE_COST +
          (slideIndex > 0 ? OFF_CENTER_COST : 0) +
          (aside === 0 ? 0 : SLANT_COST);
        if (length > longest || best?.cost <= cost) return;
        if (aside === 0 ? distance > clearRun : !isClear(stemOn(side, distance, aside), obstacles)) return;
        best = { cost, side, shape, distance, aside, low };
      });
    });
  }
  if (!best) return null;
  const { side, shape, distance, aside, low } = best;
  const card = rectOn(side, distance, distance + shape[side.depth], low, low + shape[side.breadth]);
  const { left: x, top: y } = rectOn(side, distance, distance, aside, aside);
  return { shape, card, tip: { x, y }, parts: [card, DOT, ...stemOn(side, distance, aside)] };
}
