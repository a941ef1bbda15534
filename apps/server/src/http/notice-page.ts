import escapeHtml from 'escape-html';
import type { FastifyReply, FastifyRequest } from 'fastify';

interface Notice {
  title: string;
  text: string;
  /** Links or forms under the text. This alone is not escaped. */
  actionsHtml?: string;
}

const STYLE = `
  :root { color-scheme: light dark; --ground: #F7F3E8; --ink: #1B1F1A; --green: #14472F }
  @media (prefers-color-scheme: dark) { :root { --ground: #111511; --ink: #F1EEE3; --green: #9AD7AE } }
  body { margin: 0; background: var(--ground); color: var(--ink); font: 18px/1.45 system-ui, sans-serif }
  header { background: #14472F; color: #FFFDF7; font: bold 22px Georgia, serif }
  header div, main { max-width: 28rem; margin: auto; padding: 20px 16px }
  h1 { font: bold 26px Georgia, serif }
  a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 12px; padding: 14px;
    border: 2px solid var(--green); border-radius: 8px; background: none; color: var(--green);
    font: 600 18px/1.4 system-ui, sans-serif; text-align: center; text-decoration: none; cursor: pointer }
  a:first-of-type, button:first-of-type { background: var(--green); color: var(--ground) }`;

/** A person's browser is going to show the reply as a page. */
export function isNavigation({ headers }: FastifyRequest): boolean {
  return headers['sec-fetch-dest'] === 'document';
}

/** A small page for a browser that has come to one of the API's own addresses. */
export function noticePage(reply: FastifyReply, { title, text, actionsHtml = '' }: Notice): string {
  reply.type('text/html; charset=utf-8');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<header><div>Stock Book</div></header>
<main><h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p>${actionsHtml}</main>
</html>`;
}
