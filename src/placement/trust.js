/** How much a name needs from the text around it before it counts as a place. */
export const TRUST = {
  /** Only beside the region or country that holds it: "Normal, Illinois". */
  qualified: 0,
  /** Only where the wording or another place says that it is one: "in Reading", "Jackson police". */
  cued: 1,
  /** Unless it is part of a longer proper name: "Pineville". */
  plain: 2,
  /** Unless it is plainly part of a person's name, a street or an outlet: "Paris". */
  sure: 3,
};

/** The prominence from which a place is known around the world. scripts/gazetteer/places.js defines the scale. */
export const WELL_KNOWN = 7.6;
