import type { Cell } from './sheet';

type Readings<Way extends string, Value> = Partial<Record<Way, Value>>;

/** Enough for every date of a long history. A large file's figures are nearly all different. */
const MOST_REMEMBERED = 8000;

/**
 * Reads cells that may be written in either of two conventions, such as day or month first.
 * Cells that fit only one show which the file uses. Without that, a cell that fits both is open.
 */
export class TwoWays<Way extends string, Value, Extra = unknown> {
  private readonly readings = new Map<Cell, Readings<Way, Value> & Extra>();
  private readonly proven = new Set<Way>();
  firstAmbiguous: Cell | undefined;

  constructor(
    readonly ways: readonly [Way, Way],
    private readonly readingsOf: (cell: Cell) => Readings<Way, NoInfer<Value>> & Extra,
    private readonly chosen: Way | undefined,
  ) {}

  /** Every cell is seen before any value is asked for. */
  see(cell: Cell): Readings<Way, Value> & Extra {
    let readings = this.readings.get(cell);
    if (readings) return readings;
    readings = this.readingsOf(cell);
    // A copy, or V8 learns that readings live long, and keeps every later one until a full collection.
    if (this.readings.size < MOST_REMEMBERED) this.readings.set(cell, { ...readings });
    const [one, other] = [readings[this.ways[0]], readings[this.ways[1]]];
    if (one === other) return readings;
    if (other === undefined) this.proven.add(this.ways[0]);
    else if (one === undefined) this.proven.add(this.ways[1]);
    else this.firstAmbiguous ??= cell;
    return readings;
  }

  /** A cell to ask the user about, when the file does not settle it. */
  openCell(): Cell | undefined {
    return this.way() ? undefined : this.firstAmbiguous;
  }

  value(cell: Cell): Value | undefined {
    return this.choose(this.see(cell));
  }

  choose(readings: Readings<Way, Value>): Value | undefined {
    return readings[this.way() ?? this.ways[0]] ?? readings[this.ways[0]] ?? readings[this.ways[1]];
  }

  private way(): Way | undefined {
    return (
      this.chosen ??
      (this.proven.size === 1 ? this.ways.find((way) => this.proven.has(way)) : undefined)
    );
  }
}
