import type { WeightUnit } from '@stockbook/domain/model/farm';
import Papa from 'papaparse';

/** A CSV to fill in, with a few rows that show how. */
export function importTemplate(unit: WeightUnit): string {
  const [total, average, perWeight] = [
    `Total weight (${unit})`,
    `Average weight (${unit})`,
    `Price per ${unit}`,
  ];
  const columns = [
    ...[
      'Date',
      'Kind',
      'Stock type',
      'Quantity',
      'Unit',
      'Location',
      'To location',
      'To stock type',
    ],
    ...[
      'Age in months',
      total,
      average,
      'Weight basis',
      'Total price',
      'Price per head',
      perWeight,
    ],
    ...['Fees', 'Contact', 'Reference', 'Notes'],
    ...['Mob', 'Product', 'Withholding days', `Carcass weight (${unit})`],
    ...['Docket', 'Docket fees', 'Tax rate', 'EID', 'VID'],
  ];
  const row = (
    Date: string,
    Kind: string,
    stockType: string,
    Quantity: number,
    more: object,
  ): object => ({
    ...{ Date, Kind, 'Stock type': stockType, Quantity, Location: 'North' },
    ...{ Notes: 'An example: replace it', ...more },
  });
  const examples = [
    row('2025-07-01', 'opening', 'Ewes', 500, { 'Age in months': 36 }),
    row('2025-07-01', 'opening', 'Hay', 200, { Unit: 'bales', Location: 'Hay shed' }),
    row('2025-08-12', 'transfer', 'Ewes', 150, { 'To location': 'South' }),
    row('2025-11-03', 'treatment', 'Ewes', 350, { Product: 'Drench', 'Withholding days': 14 }),
    row('2026-02-20', 'sale', 'Ewes', 80, {
      'Price per head': 142.5,
      Fees: 310,
      Reference: 'WB-1042',
    }),
  ];
  return Papa.unparse(examples, { columns });
}
