const PURE_CONCENTRATIONS = ['Parfum', 'Extrait'];

function hasConcentration(version, concentration, product) {
  // Where one version exists, "Parfum" and "Extrait" are two words for it.
  const isSynonym =
    product.versions.length === 1 &&
    PURE_CONCENTRATIONS.includes(concentration) &&
    PURE_CONCENTRATIONS.includes(version.concentration);
  return version.concentration === concentration || isSynonym;
}

/** The versions of `product` that agree with all that `reading` states. */
function filterVersions(product, {concentration, kind, year}) {
  const versions = product.versions.filter(
    version =>
      (!concentration || hasConcentration(version, concentration, product)) &&
      (!kind || version.kind === kind) &&
      (!year || version.year === year),
  );
  const wearables = versions.filter(version => version.kind === 'fragrance');
  return wearables.length > 0 ? wearables : versions;
}

/**
 * Returns `{versions, isConfident}` for a product whose name matched. People
 * omit "for Men", so a bare name is doubtful when a gendered namesake is at
 * least as well known, unless the row states its `gender`.
 */
export function selectVersions(house, product, reading, gender) {
  const versions = filterVersions(product, reading);
  const namesakes = house.findGenderedProducts(product.phrase);
  if (gender) {
    const namesake = namesakes.find(other => other.gender === gender);
    return {
      versions: namesake ? filterVersions(namesake, reading) : versions,
      isConfident: true,
    };
  }
  const rivals = namesakes
    .flatMap(namesake => filterVersions(namesake, reading))
    .filter(({popularity}) => popularity >= versions[0]?.popularity);
  return {versions: [...versions, ...rivals], isConfident: rivals.length === 0};
}
