interface Enterprise {
  name: string;
  stockTypes: string[];
}

export const ENTERPRISES: Enterprise[] = [
  { name: 'Sheep', stockTypes: ['Ewes', 'Lambs', 'Hoggets', 'Rams'] },
  { name: 'Beef', stockTypes: ['Cows', 'Calves', 'Heifers', 'Steers', 'Bulls'] },
  { name: 'Dairy', stockTypes: ['Milking cows', 'Dry cows', 'Calves', 'Heifers', 'Bulls'] },
  { name: 'Goats', stockTypes: ['Does', 'Kids', 'Bucks'] },
  { name: 'Pigs', stockTypes: ['Sows', 'Piglets', 'Growers', 'Boars'] },
];

export function starterStockTypes(enterprises: readonly string[]): string[] {
  const chosen = ENTERPRISES.filter(({ name }) => enterprises.includes(name));
  return [...new Set(chosen.flatMap(({ stockTypes }) => stockTypes))];
}
