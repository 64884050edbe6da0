// The confidence ladder. A city in the title is high, a country or region there is medium, and anything
// in the summary is low. Within a step the larger population wins.
import { ROLE } from './overlay.js';
import { holds } from './places.js';

/** Aliases count only where the same field names no place outright. */
function contenders(mentions) {
  const named = mentions.filter((mention) => mention.role === ROLE.name && !mention.isFigurative);
  const counted = named.length > 0 ? named : mentions;
  // A place named with the region or country that holds it is one match, the smaller place.
  return counted.filter(({ place }) => !counted.some((other) => holds(place, other.place)));
}

const largest = (mentions) => mentions.reduce((a, b) => (b.place.population > a.place.population ? b : a));

/** The winning `mention` and its `confidence`, or null. */
export function rankMentions(mentions) {
  const inTitle = contenders(mentions.filter((mention) => mention.field === 'title'));
  const cities = inTitle.filter((mention) => mention.place.kind === 'city');
  if (cities.length > 0) return { mention: largest(cities), confidence: 'high' };
  if (inTitle.length > 0) return { mention: largest(inTitle), confidence: 'medium' };

  const inBody = mentions.filter((mention) => !mention.isDateline);
  const inSummary = contenders(inBody.length > 0 ? inBody : mentions);
  return inSummary.length > 0 ? { mention: largest(inSummary), confidence: 'low' } : null;
}
