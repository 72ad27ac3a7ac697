import { splitSearchWords } from '@favonio/domain';
import MiniSearch from 'minisearch';

const MIN_FUZZY_TERM_LENGTH = 5;

function splitTerms(text: string): string[] {
  return splitSearchWords(text.replace(/[/()]/g, ' '));
}

/** Folds the German transcriptions of umlauts, so that "zuerich" equals "zürich" without its diacritic. */
function foldUmlautTranscriptions(term: string): string {
  return term.replace(/([aou])e/g, '$1');
}

/**
 * Returns a function that finds the items with a word that starts with each word of the query, best match first. It
 * ignores case and accents, and tolerates one typing error per long word if nothing matches exactly.
 */
export function createSearchIndex<Item>(items: readonly Item[], getText: (item: Item) => string) {
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: splitTerms,
    processTerm: foldUmlautTranscriptions,
    searchOptions: { prefix: true, combineWith: 'AND' },
  });
  index.addAll(items.map((item, itemIndex) => ({ id: itemIndex, text: getText(item) })));

  return function searchItems(query: string): Item[] {
    const exactResults = index.search(query);
    const results =
      exactResults.length > 0
        ? exactResults
        : index.search(query, { fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 1 });
    return results.map((result) => items[result.id]).filter((item) => item !== undefined);
  };
}
