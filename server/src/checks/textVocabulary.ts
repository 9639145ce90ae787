/** Rejected words in obscenity's pattern syntax: `|` is a word boundary and `[s]` is optional. */
export const SEVERE_PATTERNS = [
  'fuck',
  '|cunt[s]|',
  '|cocksucker[s]|',
  '|nigger[s]|',
  '|nigga[s]|',
  '|faggot[s]|',
  '|kike[s]|',
  '|wetback[s]|',
];

/** A match is still a whole word after one of these, as in "bullshit". */
export const PROFANITY_PREFIXES = ['bull', 'horse', 'chicken', 'dip', 'dumb', 'jack', 'smart'];

/** A match is still a whole word before one of these or its plural, as in "bitches". */
export const PROFANITY_SUFFIXES = [
  ...['e', 'ed', 'er', 'ing', 'ion', 'y', 'ie', 'o', 'ography'],
  ...['hole', 'head', 'face', 'bag', 'hat', 'wipe'],
];

/** Accepted although the profanity list matches them. In the form of `normalizeSearchText`. */
export const ALLOWED_PHRASES = [
  // Plants, animals and food
  'pussy willow',
  'pussy toes',
  'cumin',
  'rape seed',
  'oilseed rape',
  'broccoli rape',
  'rape greens',
  'rape honey',
  'niger seed',
  'cocker',
  'cock bird',
  'cocks comb',
  'spotted dick',
  'sex link',
  'sex linked',
  'frijol negro',
  'frijoles negro',
  // Personal names
  'dicks',
  'dickie',
  'van dyke',
  // Towns, counties and roads
  'cocke',
  'cuming',
  'cumming',
  'dyke va',
  'dyke virginia',
  'dyke rd',
  'dyke road',
  'felch',
  'fort dick',
  'hooker',
];
