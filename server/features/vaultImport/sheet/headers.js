import {tokenizeName} from '@spritzfolk/rules/nameTokens';

const MAX_HEADER_LENGTH = 80;
const UNIT_PATTERN =
  /\b(?:in|of|the|my|ml|fl|oz|pct|percent|percentage|usd|eur|gbp|cad|aud|inr)\b/g;
// Headers that are also values, so they do not make "Dior, Sauvage, Parfum" a header row.
const VALUE_PATTERN =
  /^\s*(?:parfum|cologne|designer|full|favou?rite|ml|oz)\s*$/i;

/** For each field, the headers that mean it, most specific first. */
const HEADER_PATTERNS = {
  name: [
    /^(?:perfume|fragrance|frag|scent|parfum|product|cologne|item) ?(?:name|title)$|^name (?:perfume|fragrance|scent)$|^nom du parfum$/,
    /^(?:name|nom|nombre|nome|naam|nazwa|название)$/,
    /^(?:perfume|fragrance|frag|parfum|cologne)s?$|^(?:duft|profumo|fragancia|zapach|аромат)$/,
    /^(?:scents?|title|product|item|model|juice|brand and name)$/,
  ],
  house: [
    /^(?:(?:perfume|fragrance|design|fashion) )?(?:house|brand)s?(?: ?name)?$/,
    /^(?:maison|marque|marke|marca|marka|merk|hersteller|casa|бренд)$/,
    /^(?:designer|maker|company|manufacturer|perfumery|label|make)(?: name)?$/,
  ],
  concentration: [/^(?:concentration|conc|strength|konzentration)$/],
  size: [
    /^(?:(?:bottle|full|total|original) )?(?:size|volume|vol|capacity)$/,
    /^(?:ml|mls|oz|fl oz|ounces|grosse|inhalt|taille|contenance|tamano)$/,
    /^(?:amount|quantity|qty|bottle) (?:in )?(?:fl )?(?:ml|oz)$/,
  ],
  fill: [
    /^(?:(?:amount|volume|juice) )?(?:left|remaining)(?: amount| volume)?$/,
    /^(?:fill|fill level|level|full|fullness|current volume|fullstand)$/,
  ],
  price: [
    /^(?:(?:price|amount) )?paid(?: price)?$|^(?:purchased?|buy) (?:price|cost)$/,
    /^(?:(?:total|bottle) )?(?:price|cost)$|^(?:spent|preis|kaufpreis|prix|precio|prezzo|preco|prijs|cena|цена)$/,
  ],
  currency: [/^(?:currency|wahrung|devise|moneda)$/],
  favorite: [/^(?:is )?(?:favou?rites?|fave?)$/],
  notes: [/^(?:notes?|notizen|notas)$/],
  comments: [
    /^(?:comments?|remarks?|thoughts|review|impressions?|personal notes)$/,
  ],
  fragranceId: [/^spritzfolk id$/],
};

/** Read only from an export, which has the `fragranceId` column. */
const EXPORT_HEADER_PATTERNS = {
  createdAt: [/^added$/],
  kind: [/^kind$/],
  accords: [/^accords$/],
  retailPricePerMl: [/^retail price per$/],
};

/** Adds "bottle volume" for "Bottle volume (ml)", and both words of "Brand/House". */
function listHeaderNames(header) {
  if (
    header.length > MAX_HEADER_LENGTH ||
    /\/\s*(?:ml|oz|wear)/i.test(header)
  ) {
    return [];
  }
  const shortNames = header
    .replace(/\([^)]*\)/g, ' ')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .split('/')
    .map(part => tokenizeName(part).join(' '))
    .map(
      name => name.replace(UNIT_PATTERN, '').replace(/ +/g, ' ').trim() || name,
    );
  return [...shortNames, tokenizeName(header).join(' ')];
}

/** Returns `{[field]: columnIndexes}`, with the likeliest column first. */
export function matchHeaders(headers) {
  const namesByColumn = headers.map(listHeaderNames);
  const findColumns = patterns =>
    patterns.flatMap(pattern =>
      [...headers.keys()].filter(index =>
        namesByColumn[index].some(name => pattern.test(name)),
      ),
    );
  const isExport = findColumns(HEADER_PATTERNS.fragranceId).length > 0;
  return Object.fromEntries(
    Object.entries({
      ...HEADER_PATTERNS,
      ...(isExport && EXPORT_HEADER_PATTERNS),
    })
      .map(([field, patterns]) => [field, findColumns(patterns)])
      .filter(([, columnIndexes]) => columnIndexes.length > 0),
  );
}

function countHeaderFields(cells) {
  const filledCells = cells.filter(cell => cell.trim());
  const columns = matchHeaders(filledCells);
  if (!columns.name && !columns.house) {
    return 0;
  }
  const otherCells = filledCells.filter(cell => !VALUE_PATTERN.test(cell));
  return Object.keys(otherCells.length > 0 ? matchHeaders(otherCells) : columns)
    .length;
}

/**
 * The index of the row that names the most fields, or -1. A title such as
 * "Perfumes" names one, and so loses to the header under it.
 */
export function findHeaderIndex(rows) {
  const fieldCounts = rows.map(countHeaderFields);
  return fieldCounts.indexOf(Math.max(1, ...fieldCounts));
}
