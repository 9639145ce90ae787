import type { ContentType, ModerationUser } from '@wayside/core';

export function getMemberName(user: ModerationUser): string {
  return user.displayName ?? 'Unnamed member';
}

/** Submitters, claimants and former owners read these, so each is a full sentence. */
export const PRESET_REASONS = {
  stand: [
    'This isn’t a roadside stand.',
    'This stand is already listed.',
    'The pin is in the wrong place.',
    'This is a private home.',
    'The wording breaks the community rules.',
  ],
  photo: [
    'This photo doesn’t show the stand or its goods.',
    'This photo shows people or private details.',
    'This photo breaks the community rules.',
  ],
  update: [
    'The wording breaks the community rules.',
    'This isn’t about the stand.',
    'This is spam.',
  ],
  claim: [
    'We couldn’t confirm that you run this stand.',
    'Please claim it again with a photo that shows you run it.',
    'Someone else runs this stand.',
  ],
  report: [
    'We checked and found no problem.',
    'This has already been fixed.',
    'There isn’t enough detail to act on.',
  ],
  hiding: [
    'This stand has closed for good.',
    'The resident asked for it to be removed.',
    'It isn’t safe to stop there.',
    'This isn’t a roadside stand.',
  ],
  revocation: [
    'You no longer run this stand.',
    'The claim was approved by mistake.',
    'Your changes broke the community rules.',
  ],
  suspension: ['Repeated spam.', 'Offensive content.', 'False listings or claims.'],
} satisfies Record<
  ContentType | 'claim' | 'report' | 'hiding' | 'revocation' | 'suspension',
  string[]
>;
