/** What a mention still needs from the rest of the story before it counts. */
export const NEEDS = {
  nothing: 0,
  /** Its country, its region or a place nearby is named too. */
  country: 1,
  /** Its region or a place nearby is named too. */
  region: 2,
  /** The place that holds it is named right beside it. */
  qualifier: 3,
  /** It is a person here, so the same name is one everywhere in the story. */
  isPerson: 4,
  /** It is not a place here. */
  never: 5,
};

/** A stretch of one field that may stand for one of `places`, the likeliest first. */
export function createMention(entry, start, end, needs = NEEDS.nothing) {
  const { key, role, trust, isListed } = entry;
  return {
    key,
    role,
    trust,
    isListed,
    places: entry.places(),
    start,
    end,
    needs,
    field: null,
    place: null,
    isDateline: false,
    // Set where a name is used as a nationality or a government would be: "Iran-backed", "Moscow says".
    isFigurative: false,
  };
}
