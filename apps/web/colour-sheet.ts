import type { Plugin } from 'vite';
// By its file, since Vite leaves a package's import to Node, which cannot read TypeScript.
import { AGE_COLOURS, type Colours, DARK, LIGHT } from '../../packages/domain/src/look/colours.ts';

const NAME = 'virtual:colours.css';

function variables(colours: Colours, ages: readonly string[]): string {
  const named = [...Object.entries(colours), ...ages.map((age, band) => [`age${band}`, age])];
  return `:root { ${named.map((pair) => `--${pair.join(': ')};`).join(' ')} }`;
}

/** The look's colours as CSS variables. Paper always takes the light ones. */
export function colourSheet(): Plugin {
  const sheet = `${variables(LIGHT, AGE_COLOURS.light)}
    @media screen and (prefers-color-scheme: dark) { ${variables(DARK, AGE_COLOURS.dark)} }`;
  return {
    name: 'colour-sheet',
    resolveId: (id) => (id === NAME ? `\0${NAME}` : undefined),
    load: (id) => (id === `\0${NAME}` ? sheet : undefined),
  };
}
