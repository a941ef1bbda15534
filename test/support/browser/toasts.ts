import { expect, type Page } from '@playwright/test';

/** A toast goes after three seconds, which a busy machine can miss, so the page keeps their words. */
export function keepToasts(page: Page) {
  return page.addInitScript(() => {
    window.toastsShown = new Set();
    new MutationObserver(() => {
      for (const toast of document.querySelectorAll('[data-testid=toast] > :last-child'))
        window.toastsShown.add(toast.textContent);
    }).observe(document, { childList: true, subtree: true });
  });
}

export function expectToast({ page }: { page: Page }, words: string) {
  return expect.poll(() => page.evaluate(() => [...window.toastsShown])).toContain(words);
}
