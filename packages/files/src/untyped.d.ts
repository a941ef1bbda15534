/* The parts that are used of two libraries which come without types. */

declare module 'shpjs' {
  export function parseShp(shp: Uint8Array, projection: string): unknown[];
  export function parseDbf(dbf: Uint8Array): unknown[];
  export function combine(parts: [shapes: unknown[], properties: unknown[] | undefined]): unknown;
}

declare module 'saxen' {
  type Decode = (text: string) => string;
  type Attributes = () => Partial<Record<string, string>>;

  export class Parser {
    on(event: 'openTag', hook: (name: string, read: Attributes, decode: Decode) => void): this;
    on(event: 'closeTag' | 'text', hook: (value: string, decode: Decode) => void): this;
    on(event: 'cdata', hook: (text: string) => void): this;
    write(xml: string): this;
    end(): void;
  }
}
