import {createCatalog} from '../../server/features/library/catalog.js';
import {readLibraryFiles} from '../../server/features/library/files.js';

/** A catalog of the library's data files, built without a database. */
export async function readShippedCatalog() {
  const {houses, fragrances} = await readLibraryFiles();
  const housesById = new Map(houses.map(house => [house.id, house]));
  return createCatalog(
    fragrances.map(fragrance => {
      const {name, aliases} = housesById.get(fragrance.houseId);
      return {...fragrance, house: name, houseAliases: aliases};
    }),
  );
}
