import { nameStem } from './name-keys';

const words = (list: string): Set<string> => new Set(list.split(/\s+/).map(nameStem));

const LIVESTOCK = words(`cow heifer steer bull bullock calf cattle ox weaner yearling vealer stocker
  stirk ewe ram lamb hogget hogg wether sheep tup gimmer shearling tooth goat doe buck kid doeling
  deer hind stag fawn pig sow boar gilt barrow hog piglet porker baconer horse mare foal gelding colt
  filly stallion pony donkey alpaca llama bison buffalo hen chicken chook pullet duck turkey
  livestock mob herd flock`);

const SUPPLIES =
  words(`hay silage baleage balage haylage straw bale grain barley wheat oat maize corn
  sorghum lupin canola lucerne alfalfa chaff feed meal nut pellet cube cake kernel pke molasses mineral
  lick salt powder replacer colostrum diesel petrol fuel gas gasoline propane oil fertiliser fertilizer
  fert urea lime superphosphate dap seed drench vaccine wormer dip spray chemical glyphosate wool
  fleece velvet milk egg honey semen post wire timber firewood twine wrap bedding`);

/** What a name sounds like, by its last telling word: "Sheep nuts", and "Grain fed steers". */
export function soundsLike(name: string): 'livestock' | 'other' | undefined {
  for (const word of (name.match(/\p{L}+/gu) ?? []).reverse().map(nameStem)) {
    if (LIVESTOCK.has(word)) return 'livestock';
    if (SUPPLIES.has(word)) return 'other';
  }
  return undefined;
}
