import { type Href, router } from 'expo-router';

/** A screen opened by a link or a reload has nothing under it, so it goes to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every pushed screen and shows Home. */
export function goHome(): void {
  router.dismissTo('/');
}

/** Shows a screen with nothing to go back to. */
export function startAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
