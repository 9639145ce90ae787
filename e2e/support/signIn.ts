import { expect, type Page } from '@playwright/test';
import type { DevelopmentStack } from '../../dev/stack';

/** Completes the sign-in screen, which must be open, for an `email` that has no account. */
export async function signInAsNewUser(
  page: Page,
  stack: DevelopmentStack,
  email: string,
  displayName = 'Robin',
) {
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('send-code-button').tap();

  const codeInput = page.getByTestId('code-input');
  await expect(codeInput).toBeVisible();
  await codeInput.fill(stack.mailer.getLatestSignInCode(email));
  await expect(codeInput).toBeHidden();

  const nameInput = page.getByTestId('display-name-input');
  await nameInput.fill(displayName);
  await page.getByTestId('save-name-button').tap();
  await expect(nameInput).toBeHidden();
}
