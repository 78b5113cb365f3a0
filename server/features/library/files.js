import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {deriveDimensions} from '@spritzfolk/rules/accords';
import Papa from 'papaparse';

export const LIBRARY_DIRECTORY = path.join(
  import.meta.dirname,
  '../../library',
);

async function readCsvFile(filePath) {
  const {data, errors} = Papa.parse(await readFile(filePath, 'utf8'), {
    delimiter: ',',
    header: true,
    skipEmptyLines: true,
  });
  if (errors.length > 0) {
    throw new Error(
      `${filePath}, entry ${errors[0].row + 1}: ${errors[0].message}`,
    );
  }
  return data;
}

function splitList(cell) {
  return cell ? cell.split(';') : [];
}

function parseFragranceRow(row, houseId) {
  const accords = splitList(row.accords);
  const notes = splitList(row.notes);
  return {
    id: row.id,
    houseId,
    name: row.name,
    concentration: row.concentration || null,
    year: row.year ? Number(row.year) : null,
    kind: row.kind,
    tier: row.tier,
    retailPricePerMl: Number(row.retailPricePerMl),
    popularity: Number(row.popularity),
    accords,
    notes,
    dims: deriveDimensions({accords, notes}),
    labelKeywords: splitList(row.labelKeywords),
    alternativeTo: splitList(row.alternativeTo),
  };
}

/** Reads houses.csv and each house's file under fragrances/. */
export async function readLibraryFiles(directory = LIBRARY_DIRECTORY) {
  const houseRows = await readCsvFile(path.join(directory, 'houses.csv'));
  const houses = houseRows.map(row => ({
    ...row,
    aliases: splitList(row.aliases),
  }));
  const fragrances = [];
  for (const house of houses) {
    const rows = await readCsvFile(
      path.join(directory, 'fragrances', `${house.id}.csv`),
    );
    fragrances.push(...rows.map(row => parseFragranceRow(row, house.id)));
  }
  return {houses, fragrances};
}
