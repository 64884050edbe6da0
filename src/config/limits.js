import { MINUTE, DAY } from '../utils/time.js';

export const ARTICLE_CAP = 5000;

export const REFRESH_GAP_MS = 5 * MINUTE;
export const FEED_TIMEOUT_MS = 12_000;
export const FAILURES_UNTIL_FAILING = 3;
export const CUSTOM_FEED_CAP = 50;

export const TAG_NAME_LENGTH = 30;
export const NAME_LENGTH = 60;
export const KEYWORD_CAP = 100;
export const KEYWORD_LENGTH = 200;

export const ALERT_GAP_MS = 30 * MINUTE;
export const HEADLINES_PER_ALERT = 5;
export const TIMELINE_DAYS = 30;
export const ENTITLEMENT_CACHE_MS = 7 * DAY;
