import { CATEGORIES, type Category, normalizeSearchText } from '@wayside/core';
import {
  DERIVED_GOODS_WORDS,
  FILLER_WORDS,
  LABELS_BY_DIRECTORY_TAG,
  WORDS_BY_CATEGORY,
} from './goodsVocabulary';

const ITEM_SEPARATOR_PATTERN = /[,;|\n]/;
const CONJUNCTION_PATTERN = /[,&/]| (?:and|or) /i;
const DIRECTORY_TAG_PATTERN = new RegExp([...LABELS_BY_DIRECTORY_TAG.keys()].join('|'), 'g');

function addPlurals(wordList: string): string[] {
  return wordList
    .split(/\s+/)
    .flatMap((word) => [word, `${word}s`, `${word}es`, word.replace(/y$/, 'ies')]);
}

const categoriesByWord = new Map(
  CATEGORIES.flatMap((category) =>
    addPlurals(WORDS_BY_CATEGORY[category]).map((word) => [word, category] as const),
  ),
);
const derivedGoodsWords = new Set(addPlurals(DERIVED_GOODS_WORDS));
const fillerWords = new Set(addPlurals(FILLER_WORDS));

/** Null unless `cell` consists only of directory tags. */
function splitDirectoryTags(cell: string): string[] | null {
  const text = cell.toLowerCase().replace(/\s+/g, ' ');
  const tags = text.match(DIRECTORY_TAG_PATTERN) ?? [];
  return tags.join(' ') === text
    ? tags.flatMap((tag) => LABELS_BY_DIRECTORY_TAG.get(tag) ?? [])
    : null;
}

function splitItems(cell: string): string[] {
  const items = splitDirectoryTags(cell) ?? cell.split(ITEM_SEPARATOR_PATTERN);
  return items
    .map((item) => item.replaceAll('_', ' ').trim())
    .filter((item) => normalizeSearchText(item) !== '');
}

// "Apple cider" is one product, whereas "apples cider" is a list of two.
function isIngredient(word: string, nextWord = ''): boolean {
  const isSingularCrop =
    categoriesByWord.get(word) === 'produce' && word !== 'produce' && !word.endsWith('s');
  return isSingularCrop && derivedGoodsWords.has(nextWord);
}

// An unknown word is a modifier, as in "sweet corn", unless it is the last and so names the goods.
function findCategories(phrase: string): Category[] {
  const words = normalizeSearchText(phrase)
    .split(' ')
    .filter((word, index) => word && (index === 0 || !fillerWords.has(word)));
  return words.flatMap((word, index) => {
    if (isIngredient(word, words[index + 1])) {
      return [];
    }
    return categoriesByWord.get(word) ?? (index === words.length - 1 ? 'other' : []);
  });
}

/** `otherGoods` lists every item of `cells`, so that the source's own words can be searched. */
export function parseGoods(cells: string[]): { categories: Category[]; otherGoods: string } {
  const goodsList = [...new Set(cells.flatMap(splitItems))].join(', ');
  const foundCategories = goodsList.split(CONJUNCTION_PATTERN).flatMap(findCategories);
  return {
    categories: CATEGORIES.filter((category) => foundCategories.includes(category)),
    otherGoods: goodsList.charAt(0).toUpperCase() + goodsList.slice(1),
  };
}
