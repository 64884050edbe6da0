// The app's data, put into words.
import { COUNTRIES } from '../data/generated/countries';
import { Failure } from '../utils/Failure';
import { formatDay } from './times';

const COUNTRY_BY_CODE = new Map(COUNTRIES.map((country) => [country.code, country]));

export const countryName = (code, language) => COUNTRY_BY_CODE.get(code)?.[language === 'zh' ? 'nameZh' : 'name'];

export const placeNameOf = (article, language) => (language === 'zh' && article.placeNameZh) || article.placeName;

/** "Valencia, Spain", so that a reader can tell which Valencia. */
export function describePlace(t, article) {
  const place = placeNameOf(article, t.language);
  if (!place) return t('place.none');
  const country = countryName(article.country, t.language);
  return country && !country.includes(place) ? t('place.inCountry', { place, country }) : place;
}

/** Why the pin is where it is. */
export function describeEvidence(t, { confidence, evidenceText, evidenceField, evidenceVia }) {
  if (confidence === 'none') return t('why.none');
  return t(evidenceVia === 'dateline' ? 'why.dateline' : `why.${evidenceField}`, { text: evidenceText });
}

export function describeRegion(t, { country, bbox }) {
  if (country) return countryName(country, t.language);
  if (!bbox) return t('region.anywhere');
  const [west, south, east, north] = bbox.map(Math.round);
  const latitude = (value) => t(value < 0 ? 'region.south' : 'region.north', { degrees: Math.abs(value) });
  const longitude = (value) => t(value < 0 ? 'region.west' : 'region.east', { degrees: Math.abs(value) });
  return t('region.box', {
    south: latitude(south),
    north: latitude(north),
    west: longitude(west),
    east: longitude(east),
  });
}

export const joinList = (t, items) => items.join(t('common.listSeparator'));

export const describeAlertRule = (t, rule) =>
  rule.type === 'region' ? describeRegion(t, rule) : joinList(t, rule.keywords);

export const describeError = (t, error) =>
  error instanceof Failure ? t(`error.${error.code}`, error.details) : t('error.unexpected', { reason: error.message });

export const describeMaxAge = (t, hours) =>
  hours > 24 ? t('filters.lastDays', { count: hours / 24 }) : t('filters.lastHours', { count: hours });

/** A filter's conditions in a line. */
export function describeFilter(t, { include, exclude, sourceIds, languages, minConfidence, maxAgeHours }) {
  const conditions = [
    include.length > 0 && t('filters.with', { keywords: joinList(t, include) }),
    exclude.length > 0 && t('filters.without', { keywords: joinList(t, exclude) }),
    sourceIds.length > 0 && t('filters.sourceCount', { count: sourceIds.length }),
    joinList(
      t,
      languages.map((language) => t(`language.${language}`)),
    ),
    minConfidence !== 'none' && t(`filters.atLeast.${minConfidence}`),
    maxAgeHours > 0 && describeMaxAge(t, maxAgeHours),
  ];
  return conditions.filter(Boolean).join(' · ') || t('filters.everything');
}

export const describeTopic = (t, topic) => `${joinList(t, topic.keywords)} · ${describeRegion(t, topic)}`;

export const describeEntitlement = (t, { tier, expiresAt }) =>
  expiresAt ? t('tier.currentUntil', { day: formatDay(t, expiresAt) }) : t(`tier.current.${tier}`);
