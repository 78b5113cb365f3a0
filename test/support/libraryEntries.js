/** A valid body for the library editor's routes. */
export function buildLibraryEntry(fields) {
  return {
    name: 'Harbour Fog',
    house: 'Test House',
    kind: 'fragrance',
    concentration: 'EDP',
    tier: 'niche',
    year: 2020,
    retailPricePerMl: 2.5,
    popularity: 1,
    accords: ['aquatic', 'salty', 'woody'],
    notes: ['sea salt'],
    labelKeywords: [],
    alternativeTo: [],
    ...fields,
  };
}
