import { watchChanges } from '../news/changes';
import { applyChanges } from './articles';
import { showError } from './messages';
import { reloadSources } from './sources';
import { tagsOf } from './tagging';

/** Twenty feeds landing together would otherwise redraw the map twenty times. */
const REDRAW_GAP_MS = 200;

const isKept = (article) => article.favorite || tagsOf(article).length > 0;

/** Brings what jobs save into the stores: the first change at once, and those close behind it together. */
export function followJobs() {
  const waiting = [];
  let timer = null;

  function flush() {
    timer = waiting.length > 0 ? setTimeout(flush, REDRAW_GAP_MS) : null;
    if (timer === null) return;
    applyChanges(waiting.splice(0), isKept);
    reloadSources().catch(showError);
  }

  const stopWatching = watchChanges((change) => {
    waiting.push(change);
    if (timer === null) flush();
  });
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}
