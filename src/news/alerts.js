import { resolveLanguage, translator } from '../i18n';
import { describeAlertRule } from '../i18n/describe';
import { notify, readPermission } from '../services/notifications';
import { loadUnreadArrivals } from '../storage/articles';
import { loadRecords, patchRecord } from '../storage/records';
import { loadSettings } from '../storage/settings';
import { createQueue } from '../utils/queue';
import { reviewRule } from './alertRules';

const enqueue = createQueue();

async function check() {
  const rules = (await loadRecords('alertRules')).filter(({ enabled }) => enabled);
  if (rules.length === 0 || (await readPermission()) !== 'granted') return;
  const { articles, sequence } = await loadUnreadArrivals(
    Math.min(...rules.map(({ seenSequence }) => seenSequence)),
    rules.flatMap(({ heldIds }) => heldIds),
  );
  const t = translator(resolveLanguage((await loadSettings()).uiLanguage));
  for (const rule of rules) {
    const now = Date.now();
    const { listed, heldIds } = reviewRule(rule, articles, now);
    if (listed.length > 0) {
      await notify({
        title: t('alerts.notificationTitle', { count: listed.length, rule: describeAlertRule(t, rule) }),
        body: listed.map(({ title }) => title).join('\n'),
        data: { articleIds: listed.map(({ id }) => id) },
      });
    }
    const sent = listed.length > 0 && { lastNotifiedAt: now };
    await patchRecord('alertRules', rule.id, { seenSequence: sequence, heldIds, ...sent });
  }
}

/** Sends what the rules have matched since their last notification. Checks take turns, or two could both send. */
export const checkAlerts = () => enqueue(check);
