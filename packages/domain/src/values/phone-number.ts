/**
 * What to dial for a number as people write it: "+64 (0)6 555 0142", "555 0142 or 555 0177".
 * Only digits and a plus come out, so a contact can never carry a dialler's own codes.
 */
export function dialledNumber(written: string | undefined): string | undefined {
  const first = /\+?\(?\d[\d\s().\u2010-\u2015-]+\d/.exec(written ?? '')?.[0];
  return first?.replace(/^(\+[\d\s-]+)\(0\)/, '$1').replace(/[^+\d]/g, '');
}
