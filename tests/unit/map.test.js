import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createSteadyLayout, layOutBubbles, MOST_BUBBLES } from '../../src/map/bubbleLayout.js';
import { measureHeadline } from '../../src/map/bubbleMetrics.js';
import { cameraOnNews, cameraThatSplits } from '../../src/map/cameras.js';
import { articlesOf, CLUSTER_RADIUS, indexClusters, ZOOM_STEP, zoomStepOf } from '../../src/map/clusters.js';
import { boundsOf, eastOf, MAX_ZOOM, projectorFor, toX, toY, worldSize } from '../../src/map/projection.js';
import { isInside, wrapLongitude } from '../../src/utils/bounds.js';

const PHONE = { width: 390, height: 732 };
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 20270106, numRuns: 150 });
const between = (min, max) => fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);
const article = (lng, lat, fields) => ({ lng, lat, title: 'A short headline', read: false, publishedAt: 0, ...fields });

/** Articles crowded around a view, which may straddle the antimeridian. Some share a point and some have none. */
const scenes = fc
  .record({
    lng: fc.oneof(between(-180, 180), fc.constant(180)),
    lat: between(-60, 60),
    zoom: between(0, MAX_ZOOM),
    width: fc.constantFrom(320, 390, 1400),
    stories: fc.array(
      fc.record({
        east: fc.oneof(between(-1, 1), fc.constant(0)),
        north: fc.oneof(between(-1, 1), fc.constant(0)),
        title: fc.oneof(fc.lorem({ maxCount: 14 }), fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80 })),
        read: fc.boolean(),
        publishedAt: fc.nat(1000),
        isPlaced: fc.nat(9).map((die) => die > 0),
      }),
      { maxLength: 400, size: 'max' },
    ),
  })
  .map(({ stories, ...camera }) => {
    const spread = 360 / 2 ** camera.zoom;
    const articles = stories.map(({ east, north, isPlaced, ...fields }) =>
      isPlaced
        ? article(
            wrapLongitude(camera.lng + east * spread),
            Math.max(-89, Math.min(89, camera.lat + (north * spread) / 2)),
            fields,
          )
        : article(null, null, fields),
    );
    return { view: { ...PHONE, ...camera }, articles };
  });

function assertNoOverlap(bubbles, view) {
  const project = projectorFor(view);
  const parts = bubbles.flatMap(({ cluster, parts: covered }) => {
    const { x, y } = project(cluster);
    return covered.map((rect) => ({
      cluster,
      left: x + rect.left,
      right: x + rect.right,
      top: y + rect.top,
      bottom: y + rect.bottom,
    }));
  });
  const overlap = (a, b) =>
    a.cluster !== b.cluster && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  assert.equal(
    parts.find((a) => parts.some((b) => overlap(a, b))),
    undefined,
  );
}

test('at every zoom, cluster counts add up to the placed articles, each within the radius of its cluster', () => {
  check(scenes, ({ articles }) => {
    const clustersAt = indexClusters(articles);
    const placed = articles.filter(({ lat }) => lat !== null);
    for (let step = 0; step <= MAX_ZOOM; step += ZOOM_STEP) {
      const clusters = clustersAt(step);
      assert.equal(
        clusters.reduce((sum, { count }) => sum + count, 0),
        placed.length,
      );
      assert.equal(new Set(clusters.flatMap((cluster) => articlesOf(cluster, articles))).size, placed.length);
      const isNear = (cluster, { x, y }) =>
        Math.hypot(eastOf(cluster.x, x), y - cluster.y) * worldSize(step) <= CLUSTER_RADIUS + 1e-6;
      assert.ok(clusters.every((cluster) => cluster.points.every((point) => isNear(cluster, point))));
    }
  });
});

test('bubbles never overlap: as laid out, anywhere within the zoom step, and after pans and reading', () => {
  check(
    scenes,
    fc.array(between(-150, 150), { maxLength: 3 }),
    fc.constantFrom(1, 1.3),
    ({ view, articles }, pans, textScale) => {
      const layOut = createSteadyLayout();
      [0, ...pans].forEach((pan, turn) => {
        const panned = { ...view, lng: wrapLongitude(view.lng + (pan * 360) / worldSize(view.zoom)) };
        const shown = articles.map((story, index) => (index % 4 < turn ? { ...story, read: true } : story));
        const bubbles = layOut(indexClusters(shown), panned, { textScale });
        assert.ok(bubbles.length <= MOST_BUBBLES);
        for (const zoom of [view.zoom, zoomStepOf(view.zoom), zoomStepOf(view.zoom) + ZOOM_STEP])
          assertNoOverlap(bubbles, { ...panned, zoom });
      });
    },
  );
});

test('no story well inside the view is left without a bubble, even past the limit on bubbles', () => {
  const grid = Array.from({ length: 1600 }, (_, index) =>
    article((index % 40) * 2.5 - 50, Math.floor(index / 40) * 1.5 - 30),
  );
  const view = { lng: 0, lat: 0, zoom: 4.2, width: 1400, height: 900 };
  const bubbles = layOutBubbles(indexClusters(grid), view);
  const onMap = new Set(bubbles.flatMap(({ cluster }) => articlesOf(cluster, grid)));
  const middle = boundsOf({ ...view, width: 1200, height: 700 });
  assert.ok(bubbles.length <= MOST_BUBBLES);
  assert.deepEqual(
    grid.filter((story) => isInside(middle, story) && !onMap.has(story)),
    [],
  );
});

test('the view’s bounds hold exactly the points that are on screen', () => {
  check(scenes, ({ view, articles }) => {
    const project = projectorFor(view);
    for (const story of articles.filter(({ lat }) => lat !== null)) {
      const { x, y } = project({ x: toX(story.lng), y: toY(story.lat) });
      const depth = Math.min(x, y, view.width - x, view.height - y);
      if (Math.abs(depth) > 1) assert.equal(isInside(boundsOf(view), story), depth > 0);
    }
  });
});

test('a lone bubble gets its headline wherever it is in the view', () => {
  check(between(-0.49, 0.49), between(-0.49, 0.49), fc.lorem({ maxCount: 14 }), (east, north, title) => {
    const degrees = 360 / worldSize(8);
    const story = article(east * (PHONE.width - 40) * degrees, north * (PHONE.height - 40) * degrees, { title });
    assert.ok(layOutBubbles(indexClusters([story]), { ...PHONE, lng: 0, lat: 0, zoom: 8 })[0].callout);
  });
});

test('the biggest bubble gets its headline on a slanted stem when neighbours block all four sides', () => {
  const degrees = 360 / worldSize(8);
  const around = [
    [60, 0],
    [-60, 0],
    [0, 60],
    [0, -60],
  ].map(([x, y]) => article(x * degrees, y * degrees));
  const view = { ...PHONE, lng: 0, lat: 0, zoom: 8 };
  const bubbles = layOutBubbles(indexClusters([article(0, 0), article(0, 0), ...around]), view);
  const { tip } = bubbles.find(({ cluster }) => cluster.count === 2).callout;
  assert.ok(tip.x !== 0 && tip.y !== 0);
  assertNoOverlap(bubbles, view);
});

test('tapping a cluster finds a camera where it has split, unless its stories share a point', () => {
  check(scenes, ({ view, articles }) => {
    for (const cluster of indexClusters(articles)(zoomStepOf(view.zoom)).slice(0, 5)) {
      const camera = cameraThatSplits(cluster);
      const partsAt = (zoom) => indexClusters(articlesOf(cluster, articles))(zoomStepOf(zoom)).length;
      if (camera === null) assert.equal(partsAt(MAX_ZOOM), 1);
      else
        assert.ok(
          partsAt(camera.zoom) > 1 &&
            articlesOf(cluster, articles).every((story) => isInside(boundsOf({ ...PHONE, ...camera }), story)),
        );
    }
  });
});

test('the top headline is the newest unread one, or else the newest', () => {
  const topOf = (...stories) =>
    indexClusters(
      stories.map(([title, publishedAt, read], index) => article(index / 10, 0, { title, publishedAt, read })),
    )(0)[0].top.title;
  assert.equal(topOf(['read', 3, true], ['older', 1, false], ['newer', 2, false]), 'newer');
  assert.equal(topOf(['older', 1, true], ['newer', 2, true]), 'newer');
});

test('a headline is cut at 60 characters without splitting one', () => {
  const headlineOf = (title) => measureHeadline({ title }, 1)[0].headline;
  for (const character of ['a', '震', '𠮷', '👩‍👩‍👧', '🇪🇸', 'e\u0301']) {
    assert.equal(headlineOf(character.repeat(60)), character.repeat(60));
    assert.equal(headlineOf(character.repeat(61)), `${character.repeat(59)}…`);
  }
});

test('the camera on news holds it all across the antimeridian', () => {
  const pacific = [article(178, -18), article(-172, -14), article(174, -37)];
  const bounds = boundsOf({ ...PHONE, ...cameraOnNews(pacific, PHONE) });
  assert.ok(pacific.every((story) => isInside(bounds, story)) && !isInside(bounds, article(0, -20)));
  assert.equal(cameraOnNews([article(null, null)], PHONE), null);
});
