import { refuse } from '@stockbook/domain/values/refusal';
import { inSteps } from '@stockbook/domain/values/steps';
import { kmlGen } from '@tmcw/togeojson';
import { type Document, DOMParser, type Node, ParseError } from '@xmldom/xmldom';
import { MOST_KML_TAGS, MOST_NESTING, TOO_DEEP } from './limits';

/** GIS programs use these prefixes without declaring them, and Google Earth lets them. */
const UNDECLARED = {
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
  gx: 'http://www.google.com/kml/ext/2.2',
  atom: 'http://www.w3.org/2005/Atom',
};

function parse(text: string): Document {
  // Slips such as a bare & are let through. A file that is cut short still throws.
  const parser = new DOMParser({ xmlns: UNDECLARED, locator: false, onError: () => undefined });
  try {
    // togeojson knows Placemark, but not kml:Placemark.
    return parser.parseFromString(text.replace(/<(\/?)kml:/g, '<$1'), 'text/xml');
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    return refuse('', 'This KML is damaged or cut short. Save or download it again.');
  }
}

function checkNesting(node: Node, depth = 0): void {
  if (depth > MOST_NESTING) refuse('', TOO_DEEP);
  for (let child = node.firstChild; child; child = child.nextSibling)
    checkNesting(child, depth + 1);
}

/** Call before parsing, which takes far more time and memory for each tag. */
export function checkTagCount(texts: readonly string[]): void {
  if (texts.join('').split('<', MOST_KML_TAGS + 1).length > MOST_KML_TAGS) {
    refuse(
      '',
      `This file has more than the limit of ${MOST_KML_TAGS.toLocaleString('en')} KML tags. Export the paddocks alone.`,
    );
  }
}

/** Gives GeoJSON, a feature at a time. Links to other files are never followed. */
export async function kmlFeatures(text: string): Promise<Iterable<unknown>> {
  const document = parse(text);
  checkNesting(document);
  // Copied, since the live list would search the whole document again after each change.
  await inSteps(Array.from(document.getElementsByTagName('coordinates')), (list) => {
    // A space ends a point, so "175.1, -40.2" would otherwise be dropped without a word.
    list.textContent = (list.textContent ?? '').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  });
  return kmlGen(document);
}
