/** Whoever hosts the browser build names the server in its index.html, so one build suits any. */
export function hostedServerUrl(): string | undefined {
  return document.querySelector<HTMLMetaElement>('meta[name="server-url"]')?.content;
}
