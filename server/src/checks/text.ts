import { normalizeSearchText } from '@wayside/core';
import {
  assignIncrementingIds,
  englishDataset,
  englishRecommendedTransformers,
  type MatchPayload,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { type CheckResult, combineCheckResults } from './checkResult';
import {
  ALLOWED_PHRASES,
  PROFANITY_PREFIXES,
  PROFANITY_SUFFIXES,
  SEVERE_PATTERNS,
} from './textVocabulary';

const REJECT_REASON = 'The text has language that isn’t allowed on Wayside.';
const HOLD_REASON = 'A moderator needs to check the wording first.';

// Symbols that replace letters belong to a word: "@" and "$" anywhere, "!" and "*" only inside.
const WORD_PATTERN = /[\p{L}\p{M}\p{N}@$]+(?:[!*'’]+[\p{L}\p{M}\p{N}@$]+)*/gu;
const LETTER_RUN_PATTERN = /[\p{L}\p{M}'’]+/gu;
// A space between two single letters, which disguises a word by spelling it out.
const LETTER_SPACING_PATTERN = /(?<=\b[a-z]) (?=[a-z]\b)/g;
const ALLOWED_PHRASE_PATTERN = new RegExp(`\\b(?:${ALLOWED_PHRASES.join('|')})s?\\b`, 'g');
const WORD_START_PATTERN = new RegExp(`(?:^| )(?:${PROFANITY_PREFIXES.join('|')})?$`);
// Starts at the last matched character, which may repeat before a suffix, as in "shitty".
const WORD_END_PATTERN = new RegExp(`^(.)\\1*(?:${PROFANITY_SUFFIXES.join('|')})?s?(?: |$)`);

const severeMatcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(SEVERE_PATTERNS.map(parseRawPattern)),
  ...englishRecommendedTransformers,
});

const profanityMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

// Numbers and prices are dropped because the matchers read digits as letters: "455" as "ass".
function extractWords(text: string): string[] {
  const words = text.replace(/\p{Cf}/gu, '').match(WORD_PATTERN) ?? [];
  return words
    .filter((word) => /\p{L}/u.test(word))
    .map((word) => word.replace(LETTER_RUN_PATTERN, normalizeSearchText));
}

function isWholeWord(text: string, { startIndex, endIndex }: MatchPayload): boolean {
  return (
    WORD_START_PATTERN.test(text.slice(0, startIndex)) &&
    WORD_END_PATTERN.test(text.slice(endIndex))
  );
}

function checkSingleText(text: string): CheckResult {
  const checkedText = extractWords(text)
    .join(' ')
    .replace(LETTER_SPACING_PATTERN, '')
    .replace(ALLOWED_PHRASE_PATTERN, '');
  if (severeMatcher.hasMatch(checkedText)) {
    return { verdict: 'reject', reason: REJECT_REASON };
  }
  const matches = profanityMatcher.getAllMatches(checkedText);
  if (matches.some((match) => isWholeWord(checkedText, match))) {
    return { verdict: 'hold', reason: HOLD_REASON };
  }
  return { verdict: 'approve' };
}

/** Rejects a severe word in any of `texts` and holds any other whole-word profanity. */
export function checkText(texts: (string | null | undefined)[]): CheckResult {
  return combineCheckResults(texts.flatMap((text) => (text ? [checkSingleText(text)] : [])));
}
