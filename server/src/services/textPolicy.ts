import { checkText } from '../checks/text';
import { ApiError } from '../errors';

/** For text that is published without a review: only a severe word is refused. */
export function assertTextAllowed(texts: (string | null | undefined)[]): void {
  if (checkText(texts).verdict === 'reject') {
    throw new ApiError('inappropriate_text', 'a text field contains a prohibited word');
  }
}
