const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;
const WORD_SEPARATOR = /[\s-]+/;
const PLURAL_ENDING = /(?<=..)e?s$/;

/** Drops case, accents, character width, the kana script, punctuation and spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NON_ALPHANUMERIC, '')
    .replaceAll('ß', 'ss')
    .replace(KATAKANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

export type SearchIndex<Item> = readonly { item: Item; keys: string[] }[];

/** Orders `items` by the first of their names. A search matches any of the names. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getNames: (item: Item) => string[],
): SearchIndex<Item> {
  return items
    .map(item => ({ item, keys: getNames(item).map(foldText) }))
    .sort((first, second) => (first.keys[0] < second.keys[0] ? -1 : 1));
}

/** Returns the items with a name that contains every word of `query`, best matches first. */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const foldedQuery = foldText(query);
  const singularQuery = foldedQuery.replace(PLURAL_ENDING, '');
  const stems = query.split(WORD_SEPARATOR).map(word => foldText(word).replace(PLURAL_ENDING, ''));

  function getRank(keys: string[]): number {
    if (keys.includes(foldedQuery) || keys.includes(singularQuery)) return 0;
    return keys.some(key => key.startsWith(singularQuery)) ? 1 : 2;
  }

  const itemsByRank: Item[][] = [[], [], []];
  for (const { item, keys } of index) {
    const isMatch = keys.some(key => stems.every(stem => key.includes(stem)));
    if (isMatch) itemsByRank[getRank(keys)].push(item);
  }
  return itemsByRank.flat();
}
