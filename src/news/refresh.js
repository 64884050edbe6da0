import { FAILURES_UNTIL_FAILING, REFRESH_GAP_MS } from '../config/limits';
import { tierHas } from '../config/tiers';
import { isOnline } from '../services/connectivity';
import { loadSources, saveFetchOutcome } from '../storage/sources';
import { Failure } from '../utils/Failure';
import { DAY } from '../utils/time';
import { checkAlerts } from './alerts';
import { announceChange } from './changes';
import { currentTier } from './entitlement';
import { fetchFeed } from './fetchFeed';
import { ingestFeed } from './ingest';
import { warmUpGazetteer } from './placing';

const inFlight = new Map();

export const isFetched = (source, tier) =>
  source.enabled && (source.kind === 'builtin' || tierHas(tier, 'customFeeds'));

/** An attempt that lies in the future means that the clock was set back. */
const isDue = ({ attemptedAt, waitMs }, now) =>
  attemptedAt === null || now < attemptedAt || now >= attemptedAt + waitMs;

function outcomeOfFailure(source, { code, details }) {
  const failCount = source.failCount + 1;
  const failing = failCount >= FAILURES_UNTIL_FAILING ? 'failing' : source.status;
  return {
    status: code === 'gone' ? 'unavailable' : failing,
    failCount,
    failure: { code, details },
    attemptedAt: Date.now(),
    waitMs: Math.min(DAY, Math.max(REFRESH_GAP_MS, details.waitMs ?? 0)),
  };
}

/** Resolves to `{ saved }`, or to `{ failed: true }` if the source failed. It rejects only if this device did. */
async function refreshSource(source, timeoutMs) {
  let fetched;
  try {
    fetched = await fetchFeed(source, timeoutMs);
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    if (await isOnline()) await saveFetchOutcome(source, outcomeOfFailure(source, error));
    announceChange();
    return { saved: 0, failed: true };
  }
  return { saved: await ingestFeed(source, fetched) };
}

/** A second refresh joins the fetch that is under way. */
function refreshOnce(source, timeoutMs) {
  const key = `${source.id} ${source.url}`;
  if (!inFlight.has(key)) {
    const finished = refreshSource(source, timeoutMs).finally(() => inFlight.delete(key));
    inFlight.set(key, finished);
  }
  return inFlight.get(key);
}

/**
 * Fetches the enabled sources that are due, side by side, saving each as it arrives, and then checks the alerts.
 * `sourceId` fetches that one source at once instead. Returns `{ offline, attempted, failed, saved }`.
 */
export async function refreshNews({ sourceId, timeoutMs } = {}) {
  if (!(await isOnline())) return { offline: true, attempted: 0, failed: 0, saved: 0 };
  const tier = await currentTier();
  const sources = await loadSources();
  const now = Date.now();
  const wanted = sources.filter(
    (source) => isFetched(source, tier) && (sourceId ? source.id === sourceId : isDue(source, now)),
  );
  const fetches = Promise.allSettled(wanted.map((source) => refreshOnce(source, timeoutMs)));
  // It loads while the requests are in the air. If it can't, placing reports that.
  if (wanted.length > 0) warmUpGazetteer().catch(() => {});
  const outcomes = await fetches;
  if (tierHas(tier, 'alerts')) await checkAlerts();

  const rejected = outcomes.find(({ status }) => status === 'rejected');
  if (rejected) throw rejected.reason;
  return {
    offline: false,
    attempted: outcomes.length,
    failed: outcomes.filter(({ value }) => value.failed).length,
    saved: outcomes.reduce((total, { value }) => total + value.saved, 0),
  };
}
