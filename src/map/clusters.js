import KDBush from 'kdbush';
import { toX, toY, worldSize } from './projection.js';

export const CLUSTER_RADIUS = 50;
export const ZOOM_STEP = 0.25;

/** Rounds down, so that clusters are never closer on screen than at their step. */
export const zoomStepOf = (zoom) => Math.floor(zoom / ZOOM_STEP + 1e-6) * ZOOM_STEP;

/** The newest unread article, or else the newest. */
const outranks = (article, other) =>
  article.read === other.read ? article.publishedAt > other.publishedAt : other.read;

/** To a hundredth of a degree, as the gazetteer gives it. Such a key is a small integer, which is fast to look up. */
const keyOf = ({ lat, lng }) => (((lat + 90) * 100 + 0.5) | 0) * 36_001 + (((lng + 180) * 100 + 0.5) | 0);

/** Thousands of articles share a few hundred points, so points are what is clustered. Busiest first. */
function groupByPoint(articles) {
  const byKey = new Map();
  for (const article of articles) {
    const { lat, lng } = article;
    if (lat == null) continue;
    const key = keyOf(article);
    const point = byKey.get(key);
    if (point) {
      point.count += 1;
      if (outranks(article, point.top)) point.top = article;
    } else byKey.set(key, { key, lat, lng, x: toX(lng), y: toY(lat), count: 1, top: article });
  }
  return [...byKey.values()].sort((a, b) => b.count - a.count || a.key - b.key);
}

function toCluster(seed, points) {
  let count = 0;
  let top = seed.top;
  for (const point of points) {
    count += point.count;
    if (outranks(point.top, top)) top = point.top;
  }
  return { key: seed.key, lat: seed.lat, lng: seed.lng, x: seed.x, y: seed.y, points, count, top };
}

/**
 * Returns `clustersAt(zoomStep)`. Each cluster stands on its busiest place, not on an average that may be out at sea,
 * and takes all the free points within the radius. So no two clusters are closer than the radius.
 */
export function indexClusters(articles) {
  const points = groupByPoint(articles);
  const tree = new KDBush(points.length, 16);
  for (const { x, y } of points) tree.add(x, y);
  tree.finish();

  function neighbours({ x, y }, radius) {
    const near = tree.within(x, y, radius);
    const crossesAntimeridian = x < radius || x > 1 - radius;
    return crossesAntimeridian ? near.concat(tree.within(x < 0.5 ? x + 1 : x - 1, y, radius)) : near;
  }

  function cluster(step) {
    const radius = CLUSTER_RADIUS / worldSize(step);
    const taken = new Uint8Array(points.length);
    const clusters = [];
    points.forEach((seed, seedIndex) => {
      if (taken[seedIndex]) return;
      const members = [];
      for (const index of neighbours(seed, radius)) {
        if (!taken[index]) members.push(points[index]);
        taken[index] = 1;
      }
      clusters.push(toCluster(seed, members));
    });
    return clusters;
  }

  const byStep = new Map();
  return (step) => {
    if (!byStep.has(step)) byStep.set(step, cluster(step));
    return byStep.get(step);
  };
}

/** Those of the indexed `articles` that are in the cluster. */
export function articlesOf(cluster, articles) {
  const keys = new Set(cluster.points.map(({ key }) => key));
  return articles.filter((article) => article.lat != null && keys.has(keyOf(article)));
}
