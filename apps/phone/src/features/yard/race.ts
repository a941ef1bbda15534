import type { AnimalNow } from '@stockbook/domain/animals/herd';
import type { RunReading } from '@stockbook/domain/animals/yard-run';
import { MILLI } from '@stockbook/domain/values/decimal';
import type { Format } from '@stockbook/domain/values/format';
import { refuse } from '@stockbook/domain/values/refusal';
import { readTyped } from '@stockbook/domain/values/typed-number';
import {
  afterKey,
  ENTER,
  type Entered,
  type Keyed,
  nothingKeyed,
  PAUSE,
  PAUSE_MS,
} from '@stockbook/domain/yard/keys';
import { createSignal, type Watched } from '@/services/signal';

/** Where readings are kept: a yard run, or a record's form. */
export interface Keeper {
  take: (
    tag: string,
    animalId?: string,
  ) => Promise<{ reading: RunReading; repeat: boolean } | { among: AnimalNow[] }>;
  weigh: (reading: RunReading, weightMilli: number) => Promise<RunReading>;
  remove: (animalId: string) => Promise<unknown>;
}

/** One animal's turn in the race, from its tag arriving. It has a reading once that is kept. */
export interface Turn {
  id: number;
  tag: string;
  animalId?: string;
  weightMilli?: number;
  /** What was typed for its weight, when that is not one. */
  misweighed?: string;
  reading?: RunReading;
  repeat?: boolean;
  /** The animals that share the tag, until the user says which. */
  among?: AnimalNow[];
  error?: unknown;
}

export interface RaceState {
  keyed: Keyed;
  current?: Turn;
  /** Earlier turns that are not kept yet. The race does not wait for them. */
  behind: readonly Turn[];
  /** Oldest first. */
  readings: readonly RunReading[];
}

export interface Race extends Watched<RaceState> {
  press: (key: string) => void;
  isTyping: () => boolean;
  setKeyed: (changes: Partial<Pick<Keyed, 'box' | 'weighs'>>) => void;
  /** Gives a turn to an animal that was picked, or to a tag that was typed elsewhere. */
  take: (tag: string, animalId?: string) => void;
  /** Brings an animal back into the race, with its weight. */
  recall: (reading: RunReading) => void;
  retry: (turn: Turn, animalId?: string) => void;
  skip: (turn: Turn) => void;
  remove: (animalId: string) => Promise<void>;
  /** Enters what is typed, and refuses unless every turn has then been kept. */
  finish: () => Promise<void>;
}

/** A reader's Enter can trail its last digit by this much. */
const TRAILING_MS = 400;

export const idOf = ({ now }: RunReading): string => now.animal.id;
export const isStuck = ({ among, error }: Turn): boolean => Boolean(among ?? error);

const isKept = ({ reading, weightMilli }: Turn): boolean =>
  reading !== undefined && [undefined, reading.weightMilli].includes(weightMilli);

/** The last animal read is still in the race, and may yet be weighed. */
function resumed(readings: readonly RunReading[], weighs: boolean): Omit<RaceState, 'behind'> {
  const reading = readings.at(-1);
  const unweighed = weighs && reading && reading.weightMilli === undefined;
  return {
    readings,
    keyed: nothingKeyed(weighs, unweighed ? 'weight' : 'tag'),
    current: reading && { id: -readings.length, tag: '', reading },
  };
}

/** Turns keys into readings. It lives outside React, so that no key waits for a render. */
export function createRace(
  keeper: Keeper,
  start: { readings: readonly RunReading[]; weighs: boolean; format: Format },
): Race {
  const state = createSignal<RaceState>({ ...resumed(start.readings, start.weighs), behind: [] });
  const set = (changes: Partial<RaceState>): void => state.set({ ...state.get(), ...changes });
  const setKeyed: Race['setKeyed'] = (changes) =>
    set({ keyed: { ...state.get().keyed, ...changes } });
  const without = (id: string): RunReading[] =>
    state.get().readings.filter((each) => idOf(each) !== id);
  let turns = 0;
  let queue = Promise.resolve();
  let pause: ReturnType<typeof setTimeout> | undefined;
  let lastKeyAt = -Infinity;

  function change(id: number, changes: Partial<Turn>): void {
    const { current, behind } = state.get();
    const changed = (turn: Turn): Turn => (turn.id === id ? { ...turn, ...changes } : turn);
    const { reading } = changes;
    set({
      current: current && changed(current),
      behind: behind.map(changed).filter((turn) => !isKept(turn)),
      ...(reading && { readings: [...without(idOf(reading)), reading] }),
    });
  }

  async function keep(id: number): Promise<void> {
    const find = (): Turn | undefined =>
      [state.get().current, ...state.get().behind].find((turn) => turn?.id === id);
    let turn = find();
    if (turn && !turn.reading && !turn.among)
      change(id, await keeper.take(turn.tag, turn.animalId));
    turn = find();
    if (turn?.reading && turn.weightMilli && !isKept(turn))
      change(id, { reading: await keeper.weigh(turn.reading, turn.weightMilli) });
  }

  function keepInTurn(id: number, changes: Partial<Turn>): void {
    change(id, { ...changes, error: undefined });
    queue = queue.then(() => keep(id)).catch((error: unknown) => change(id, { error }));
  }

  function begin(tag: string, known: Partial<Turn> = {}): void {
    const { current, behind } = state.get();
    turns += 1;
    set({
      current: { id: turns, tag },
      behind: current && !isKept(current) ? [...behind, current] : behind,
    });
    keepInTurn(turns, known);
  }

  function enter({ box, text }: Entered): void {
    const { current } = state.get();
    if (box === 'tag' || !current) {
      begin(text);
      return;
    }
    const weightMilli = readTyped(text, MILLI, start.format);
    if (weightMilli) keepInTurn(current.id, { weightMilli, misweighed: undefined });
    else change(current.id, { misweighed: text });
  }

  function press(key: string): void {
    clearTimeout(pause);
    const [keyed, entered] = afterKey(state.get().keyed, key);
    set({ keyed });
    entered.forEach(enter);
    if (entered.length > 0 && state.get().current?.misweighed) setKeyed({ box: 'weight' });
    if (key === PAUSE) return;
    lastKeyAt = performance.now();
    if (keyed.text) pause = setTimeout(() => press(PAUSE), PAUSE_MS);
  }

  function beginByHand(tag: string, known: Partial<Turn>): void {
    const { weighs } = state.get().keyed;
    set({ keyed: nothingKeyed(weighs, weighs ? 'weight' : 'tag') });
    begin(tag, known);
  }

  const stepBack = (readings: readonly RunReading[]): void => {
    const { keyed } = state.get();
    set({ ...resumed(readings, false), keyed: { ...keyed, box: 'tag' } });
  };

  return {
    ...state,
    press,
    setKeyed,
    isTyping: () => state.get().keyed.text !== '' || performance.now() - lastKeyAt < TRAILING_MS,
    take: (tag, animalId) => beginByHand(tag, { animalId }),
    // A new animal is not in the book yet, so only its tag finds it.
    recall: ({ now: { animal }, isNew, weightMilli }) =>
      beginByHand(animal.eid ?? animal.vid ?? '', {
        animalId: isNew ? undefined : animal.id,
        weightMilli,
      }),
    retry: (turn, animalId = turn.animalId) => keepInTurn(turn.id, { animalId, among: undefined }),
    skip({ id }) {
      const { current, behind, readings } = state.get();
      if (current?.id === id) stepBack(readings);
      else set({ behind: behind.filter((turn) => turn.id !== id) });
    },
    async remove(animalId) {
      await queue;
      await keeper.remove(animalId);
      const shown = state.get().current?.reading;
      if (shown && idOf(shown) === animalId) stepBack(without(animalId));
      else set({ readings: without(animalId) });
    },
    async finish() {
      press(ENTER);
      await queue;
      const { current, behind } = state.get();
      if (behind.length > 0 || (current && !isKept(current)))
        refuse('', 'First settle the tags not saved.');
    },
  };
}
