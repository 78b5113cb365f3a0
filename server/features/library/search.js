import {PAGE_SIZE} from '@spritzfolk/rules/posts';
import {foldText} from '@spritzfolk/rules/text';

export function searchFragrances(catalog, query) {
  const words = foldText(query).split(/\s+/);
  return catalog.fragrances
    .filter(({house, name}) =>
      words.every(word => foldText(`${house} ${name}`).includes(word)),
    )
    .sort((a, b) => b.popularity - a.popularity)
    .slice(0, PAGE_SIZE);
}
