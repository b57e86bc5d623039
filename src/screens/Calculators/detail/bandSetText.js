import { getSource } from '../../../content/sources';

const SEX_LABELS = { male: 'Men', female: 'Women' };

/** Returns undefined for a band set that applies whatever the sex or context. */
export function getBandSetLabel({ sex, context }) {
  return context ?? SEX_LABELS[sex];
}

/** Returns "EACVI/ASE 2017", or says that the bands are only a convention. */
export function getBandSetAttribution({ basis, sourceIds }) {
  const sources = sourceIds.map(id => getSource(id).label).join(', ');
  if (sources === '') {
    return 'A teaching convention with no guideline source';
  }
  return {
    guideline: sources,
    study: `Study threshold, ${sources}`,
    derived: `Derived from ${sources}`,
    convention: `Conventional range, quoted in ${sources}`,
  }[basis];
}

/** Returns what the user must choose before any band applies. */
export function getBandSetChoice([{ sex }]) {
  return sex ? 'men or women' : 'what applies';
}

/** Returns "Published range: Severe", which describes a range and not a patient. */
export function describeBand({ sourceIds }, band) {
  return `${sourceIds.length > 0 ? 'Published' : 'Conventional'} range: ${
    band.label
  }`;
}
