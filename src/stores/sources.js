import { create } from 'zustand';
import { syncBuiltinSources } from '../news/builtinSources';
import { isFetched, refreshNews } from '../news/refresh';
import { loadSources, saveSourceEnabled } from '../storage/sources';
import { tick } from './clock';
import { getTier } from './entitlement';
import { showError, showMessage } from './messages';
import { getT } from './settings';

export const useSourcesStore = create(() => ({ sources: [], refreshesUnderWay: 0, online: true }));

export const useSources = () => useSourcesStore((state) => state.sources);
export const useIsRefreshing = () => useSourcesStore((state) => state.refreshesUnderWay > 0);
export const useIsOnline = () => useSourcesStore((state) => state.online);

/** When news last arrived from any source, or 0. */
export const useLastUpdate = () =>
  useSourcesStore((state) => Math.max(0, ...state.sources.map(({ lastFetchedAt }) => lastFetchedAt)));

export async function restoreSources() {
  useSourcesStore.setState({ sources: await syncBuiltinSources(getT().language) });
}

export async function reloadSources() {
  useSourcesStore.setState({ sources: await loadSources() });
}

const countRefresh = (change) =>
  useSourcesStore.setState((state) => ({ refreshesUnderWay: state.refreshesUnderWay + change }));

/** Resolves to the outcome, or to undefined once it has shown why there is none. */
export async function refresh(options) {
  countRefresh(1);
  try {
    const outcome = await refreshNews(options);
    await reloadSources();
    return outcome;
  } catch (error) {
    showError(error);
    return undefined;
  } finally {
    tick();
    countRefresh(-1);
  }
}

/** A refresh that the reader asked for, which always gets an answer. */
export async function refreshOnRequest() {
  const outcome = await refresh();
  if (!outcome) return;
  const fetched = useSourcesStore.getState().sources.filter((source) => isFetched(source, getTier()));
  if (outcome.offline) showMessage('error.offline');
  else if (fetched.length === 0) showMessage('refresh.noSources');
  else if (fetched.every(({ failure }) => failure)) showMessage('refresh.allFailed');
  else if (outcome.failed > 0) showMessage('refresh.someFailed', { count: outcome.failed });
  else if (outcome.saved === 0) showMessage('refresh.upToDate');
}

export async function setSourceEnabled(id, enabled) {
  useSourcesStore.setState(({ sources }) => ({
    sources: sources.map((source) => (source.id === id ? { ...source, enabled } : source)),
  }));
  await saveSourceEnabled(id, enabled).finally(reloadSources);
  if (enabled) await refresh({ sourceId: id });
}
