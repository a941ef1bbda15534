/** Whoever hosts the browser build gives settings in its index.html, so one build suits any server. */
export function hostedSetting(name: string): string | undefined {
  return document.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content;
}
