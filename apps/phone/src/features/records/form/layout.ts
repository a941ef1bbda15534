import { isTrade, RECORD_KINDS } from '@stockbook/domain/records/kinds';
import { CauseField } from '../fields/cause-field';
import { CustomFields } from '../fields/custom-fields';
import { DocketFields } from '../fields/docket-fields';
import { PlaceFields } from '../fields/place-fields';
import { CountSoFar, DayField, ReferenceField } from '../fields/plain-fields';
import { QuantityField } from '../fields/quantity-field';
import { WeightFields } from '../fields/weight-fields';
import type { FormPart } from './form-part';
import type { RecordForm } from './use-record-form';

const ofLivestock = ({ inUnits }: RecordForm): boolean => !inUnits;
const UNPRICED = RECORD_KINDS.filter((kind) => !isTrade(kind));

/** Every kind's form, from the top. */
export const FORM_PARTS: readonly FormPart[] = [
  { Input: PlaceFields },
  { Input: QuantityField },
  { Input: CountSoFar, kinds: ['count'] },
  {
    field: 'ageMonths',
    label: 'Age',
    hint: 'For young stock first counted later, as at tailing.',
    kinds: ['birth'],
    folded: 'age',
  },
  {
    Input: WeightFields,
    fields: ['totalWeightMilli', 'averageWeightMilli'],
    kinds: ['weighing', 'opening', 'birth', 'death', 'transfer', 'reclass', 'produced', 'used'],
    when: ofLivestock,
    folded: 'weight',
    inView: ({ kind }) => kind === 'weighing' || kind === 'opening',
  },
  { Input: DayField },
  {
    field: 'ageMonths',
    label: 'Age',
    kinds: ['purchase', 'opening'],
    when: ofLivestock,
    beside: true,
  },
  { Input: CauseField, kinds: ['death'] },
  { Input: DocketFields, kinds: RECORD_KINDS.filter(isTrade) },
  { Input: CustomFields },
  { Input: ReferenceField, fields: ['reference'], kinds: UNPRICED, folded: 'reference' },
  { field: 'notes', multiline: true, folded: 'notes' },
];
