// How strongly one mention, the witness, speaks for a place that another mention may mean.
import { hasHan } from '../utils/hanScript.js';
import { isCountyKey } from './keys.js';
import { ROLE } from './overlay.js';
import { distanceKm, holds } from './places.js';

/** Added to a place's prominence, where 1 stands for ten times as prominent. */
export const SUPPORT = {
  none: 0,
  hint: 0.8,
  country: 1.3,
  nearby: 2.2,
  region: 2.4,
  /** Enough to move Paris to Texas. */
  setting: 3.8,
  countryBeside: 4,
  /** Enough to outweigh a country: "Lebanon, Pennsylvania". */
  regionBeside: 12,
};

const NEARBY_KM = 120;
const REACH = 24;
const SCENE_BEFORE = /\b(?:in|across|University of|(?:north|south|east|west){1,2}(?:ern)?|central|rural|upstate) $/i;
const SCENE_AFTER = /^(?:['’]s)? (?:town|city|community|county|police|state police|provincial|troopers|authorities)/i;
const HOLDER_AFTER = /^(?:, ?| \(|, in | in (?:\w+ern )?|（)$/;
const HOLDER_BEFORE =
  /^(?:['’]s (?:\w+ )?| (?:\w+ )?(?:city|town|village|port|state|province|region|resort) of |[省州县市的]?(?:[东西南北中]{1,2}部)?(?:城市|小镇|首府)?)$/;

/** Whether `holder` stands where a qualifier would: "Tripoli, Lebanon", "Lebanon's Tripoli", 山西大同. */
export function isBeside(holder, mention, fields) {
  if (holder.field !== mention.field) return false;
  const isAfter = holder.start >= mention.end;
  const from = isAfter ? mention.end : holder.end;
  const to = isAfter ? holder.start : mention.start;
  if (to < from || to - from >= REACH) return false;
  return (isAfter ? HOLDER_AFTER : HOLDER_BEFORE).test(fields[mention.field].slice(from, to));
}

// "The Texas town" or "in Texas" sets the scene, where "a Texas senator" may be anywhere.
function setsScene({ field, start, end }, fields) {
  const text = fields[field];
  return (
    SCENE_BEFORE.test(text.slice(Math.max(0, start - REACH), start)) || SCENE_AFTER.test(text.slice(end, end + REACH))
  );
}

// 美韩 before a name is the subject of a clause, not an address. And 中国 comes before any noun, hundreds of which are
// also counties: 中国资源, 中国合作.
const canQualify = ({ role, key }) => (role === ROLE.name ? key !== '中国' : role === ROLE.alias && !hasHan(key));

export function supportFrom(witness, place, beside, fields) {
  // A witness may itself be shared ("Athens, Georgia"). Far from the name, only its likeliest sense counts.
  const isOpen = !witness.place && (witness.role === ROLE.hint || isCountyKey(witness.key));
  const senses = beside || isOpen ? witness.places : [witness.place ?? witness.places[0]];
  const sameCountry = witness.role === ROLE.hint ? SUPPORT.hint : SUPPORT.country;

  const supportOf = (sense) => {
    if (!sense.country || sense.country !== place.country) return SUPPORT.none;
    if (holds(sense, place)) {
      if (sense.kind === 'country') return beside && canQualify(witness) ? SUPPORT.countryBeside : sameCountry;
      if (beside) return SUPPORT.regionBeside;
      return isOpen || setsScene(witness, fields) ? SUPPORT.setting : SUPPORT.region;
    }
    if (sense !== senses[0]) return isOpen ? sameCountry : SUPPORT.none;
    if (place.kind !== 'country' && holds(place, sense)) return SUPPORT.region;
    return sense.kind !== 'country' && distanceKm(sense, place) < NEARBY_KM ? SUPPORT.nearby : sameCountry;
  };
  return senses.reduce((best, sense) => Math.max(best, supportOf(sense)), SUPPORT.none);
}
