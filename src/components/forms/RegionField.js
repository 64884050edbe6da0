import { useState } from 'react';
import { COUNTRIES } from '../../data/generated/countries';
import { countryName, describeRegion } from '../../i18n/describe';
import { boundsOf } from '../../map/projection';
import { getMapView } from '../../stores/mapView';
import { useT } from '../../stores/settings';
import { queryPatterns } from '../../utils/keywords';
import Group from '../base/Group';
import Row from '../base/Row';
import ChoiceField from './ChoiceField';
import Input from './Input';

const MOST_SUGGESTIONS = 5;

/** A record's region as a form value. With no record, it is everywhere. */
export const regionOf = (record) => ({ country: record?.country ?? null, bbox: record?.bbox ?? null });

function countriesMatching(query) {
  const patterns = queryPatterns(query);
  if (patterns.length === 0) return [];
  const positionIn = ({ name, nameZh, code }) => {
    const text = `${nameZh} ${name} ${code}`;
    if (!patterns.every((pattern) => pattern.test(text))) return -1;
    return Math.min(...[name, nameZh].map((own) => own.search(patterns[0])).map((at) => (at < 0 ? text.length : at)));
  };
  // Names that start with the query come first.
  return COUNTRIES.filter((country) => positionIn(country) >= 0)
    .sort((a, b) => positionIn(a) - positionIn(b) || a.name.length - b.name.length)
    .slice(0, MOST_SUGGESTIONS);
}

/** Chooses a `{ country, bbox }`: anywhere (unless `required`), what the map shows now, or a country. */
export default function RegionField({ value, onChange, error, required }) {
  const t = useT();
  const [query, setQuery] = useState(null);
  const isPicking = query !== null;
  const current = (value.country && 'country') || (value.bbox && 'map') || 'anywhere';
  const options = [...(required ? [] : ['anywhere']), 'map', 'country'].map((kind) => ({
    value: kind,
    label: t(`region.${kind}`),
  }));

  function choose(kind) {
    setQuery(kind === 'country' ? '' : null);
    onChange({ country: null, bbox: kind === 'map' ? boundsOf(getMapView()) : null });
  }

  function pickCountry(country) {
    setQuery(null);
    onChange({ country, bbox: null });
  }

  const suggestions = isPicking ? countriesMatching(query) : [];
  const chosen = current === 'anywhere' ? null : t('region.chosen', { region: describeRegion(t, value) });
  const hint = isPicking && suggestions.length === 0 ? t(query ? 'region.noMatch' : 'region.typeName') : chosen;
  return (
    <ChoiceField
      label={t('region.label')}
      hint={hint}
      error={error}
      options={options}
      value={isPicking ? 'country' : current}
      onChange={choose}
    >
      {isPicking && <Input autoFocus label={t('region.find')} value={query} onChange={setQuery} />}
      {suggestions.length > 0 && (
        <Group>
          {suggestions.map(({ code }) => (
            <Row key={code} title={countryName(code, t.language)} onPress={() => pickCountry(code)} />
          ))}
        </Group>
      )}
    </ChoiceField>
  );
}
