/** Text without its case or accents, so that "kowhai" finds Kōwhai. */
export function searchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'");
}

export function searchWords(search: string): string[] {
  return [...new Set(searchKey(search).split(/\s+/))].filter(Boolean);
}

/** Whether the text has every word of the search, in any order. */
export function matchesSearch(text: string, search: string): boolean {
  const key = searchKey(text);
  return searchWords(search).every((word) => key.includes(word));
}
