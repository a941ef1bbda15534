/** Some app stores forbid a link to an outside checkout, so a build can name platforms without it. */
export function offersCheckout(): boolean {
  const hiddenOn = (process.env.EXPO_PUBLIC_HIDE_CHECKOUT ?? '').toLowerCase().split(/[\s,]+/);
  return !hiddenOn.some((platform) => platform === process.env.EXPO_OS);
}
