// For each kind of thing that readers make: from the form's values to the fields that are stored.
import { TAG_NAME_LENGTH } from '../config/limits';
import { loadLastSequence } from '../storage/articles';
import { Failure } from '../utils/Failure';
import { checkFields, checkKeywords, checkName, checkSomeKeywords } from './fieldRules';

/** A rule that is new, edited or switched back on starts from now: what is stored already doesn't fire it. */
export const freshAlertStart = async () => ({ seenSequence: await loadLastSequence(), heldIds: [] });

function checkTagName(text, otherTags) {
  const name = checkName(text, TAG_NAME_LENGTH);
  if (otherTags.some((tag) => tag.name.toLowerCase() === name.toLowerCase())) throw new Failure('duplicateTag');
  return name;
}

async function checkAlertRule({ type, keywords, region }) {
  if (type === 'region' && !region.country && !region.bbox) throw new Failure('noRegion', { field: 'region' });
  const criteria =
    type === 'region'
      ? { keywords: [], ...region }
      : { ...(await checkFields({ keywords }, { keywords: checkSomeKeywords })), country: null, bbox: null };
  return { type, ...criteria, ...(await freshAlertStart()) };
}

/** `check(typed, otherRecords)` for each table, the feature that it needs, and the fields that a new record starts with. */
export const RECORD_KINDS = {
  tags: {
    feature: 'tags',
    check: (typed, others) => checkFields(typed, { name: (text) => checkTagName(text, others) }),
  },
  filters: {
    feature: 'filters',
    initial: { active: true },
    check: (typed) => checkFields(typed, { name: checkName, include: checkKeywords, exclude: checkKeywords }),
  },
  topics: {
    feature: 'topics',
    check: ({ region, ...typed }) =>
      checkFields({ ...typed, ...region }, { name: checkName, keywords: checkSomeKeywords }),
  },
  alertRules: { feature: 'alerts', initial: { enabled: true }, check: checkAlertRule },
};
