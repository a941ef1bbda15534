import { MOVEMENT_KINDS } from '@stockbook/domain/animals/movements';
import { isAllTagged } from '@stockbook/domain/animals/readings';
import { isTrade, KINDS, RECORD_KINDS, TRADES } from '@stockbook/domain/records/kinds';
import { BirthsAlarmOffer, InYoungField, WeanedToFields } from '../../breeding/breeding-fields';
import { MatingSeason, SeasonField } from '../../breeding/season-field';
import { AnimalsField } from '../../animals/animals-field';
import { OpeningOffer } from '../../dockets/opening-offer';
import { AlarmOffer } from '../../health/alarm-offer';
import {
  BatchFields,
  ExpiryField,
  GivenByField,
  PeriodFields,
  ProductField,
} from '../../health/product-fields';
import { ShedFields } from '../../health/shed-fields';
import { MobNameField } from '../../mobs/mob-name-field';
import { asksAboutTreated, TreatedOnesField } from '../../mobs/treated-ones-field';
import { asksWhichOnes, hasSeveralGroups, WhichOnesField } from '../../mobs/which-ones-field';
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
const someUntagged = ({ input }: RecordForm): boolean => !isAllTagged(input);
const UNPRICED = RECORD_KINDS.filter((kind) => !isTrade(kind));
const ARRIVALS = RECORD_KINDS.filter((kind) => KINDS[kind].effect === 'in');
const AT_A_PLACE = RECORD_KINDS.filter((kind) => kind !== 'valuation');
const FEED =
  /\b(hay|straw|silage|bale?age|haylage|grain|barley|oats|maize|corn|nuts|pellets|meal|pke|feed|lucerne|alfalfa)\b/i;
const MOB_NAME = {
  Input: MobNameField,
  when: ofLivestock,
  folded: 'mob',
  inView: ({ kind, uses }: RecordForm) => kind !== 'transfer' && uses('mobs'),
};

/** Every kind's form, from the top. */
export const FORM_PARTS: readonly FormPart[] = [
  { ownFormOnly: true, Input: PlaceFields, kinds: AT_A_PLACE },
  { ownFormOnly: true, Input: QuantityField, kinds: AT_A_PLACE },
  { field: 'stockTypeId', kinds: ['valuation'] },
  { field: 'valueE4' },
  { field: 'matedTo', label: 'Sire', placeholder: 'Optional', autoCapitalize: 'words' },
  { field: 'pregnantHead' },
  { field: 'foetuses', placeholder: 'Optional', beside: true },
  {
    ownFormOnly: true,
    Input: AnimalsField,
    fields: ['animals'],
    when: (form) => ofLivestock(form) && form.kind !== 'valuation',
    feature: 'tags',
    folded: 'tags',
    inView: ({ wearsTags, input }) => wearsTags || Boolean(input.animals),
  },
  { ownFormOnly: true, Input: OpeningOffer, kinds: ['sale'], when: ({ edited }) => !edited },
  {
    ownFormOnly: true,
    Input: WhichOnesField,
    fields: ['groupId', 'mob', 'evenMix'],
    when: (form) => someUntagged(form) && hasSeveralGroups(form),
    folded: 'which ones',
    inView: asksWhichOnes,
  },
  {
    ownFormOnly: true,
    Input: TreatedOnesField,
    fields: ['treatedOnes'],
    when: (form) => someUntagged(form) && asksAboutTreated(form),
  },
  { ...MOB_NAME, fields: ['mob'], kinds: ARRIVALS },
  { ...MOB_NAME, fields: ['toMob'] },
  { Input: ProductField, fields: ['product'] },
  { Input: PeriodFields, fields: ['meatDays'] },
  { Input: BatchFields, fields: ['batch'] },
  { Input: ExpiryField, fields: ['expiresOn'], folded: 'expiry' },
  { Input: GivenByField, fields: ['givenBy'], folded: 'who gave it' },
  {
    field: 'lastDoseOn',
    hint: 'For a course. Withholding runs from this day.',
    folded: 'last dose',
  },
  {
    field: 'fedInId',
    placeholder: 'Not fed out',
    when: ({ inUnits, setup }) => inUnits && setup.locations.length > 0,
    folded: 'paddock fed',
    inView: ({ stockType, uses }) => uses('grazing') && FEED.test(stockType?.name ?? ''),
  },
  { Input: CountSoFar, kinds: ['count'] },
  {
    field: 'ageMonths',
    label: 'Age',
    hint: 'For young stock first counted later, as at tailing.',
    kinds: ['birth'],
    folded: 'age',
  },
  {
    field: 'lostHead',
    placeholder: 'Optional. They never enter stock',
    feature: 'breeding',
  },
  {
    ownFormOnly: true,
    Input: WeightFields,
    fields: ['totalWeightMilli', 'averageWeightMilli'],
    kinds: [
      'weighing',
      'weaning',
      'opening',
      'birth',
      'death',
      'transfer',
      'reclass',
      'produced',
      'used',
      'arrived',
      'left',
    ],
    when: ofLivestock,
    folded: 'weight',
    inView: ({ kind }) => ['weighing', 'weaning', 'opening', 'arrived', 'left'].includes(kind),
  },
  { Input: WeanedToFields, kinds: ['weaning'], when: ({ edited }) => !edited },
  { Input: DayField },
  {
    field: 'ageMonths',
    label: 'Age',
    kinds: ['purchase', 'opening', 'arrived'],
    when: ofLivestock,
    beside: true,
  },
  { Input: CauseField, kinds: ['death'] },
  { Input: DocketFields, kinds: TRADES },
  {
    Input: InYoungField,
    fields: ['inYoung'],
    when: ofLivestock,
    feature: 'breeding',
    folded: 'pregnancy',
  },
  {
    Input: SeasonField,
    fields: ['seasonOf'],
    when: ({ kind, input, uses }) =>
      isTrade(kind) ? input.inYoung === true : kind !== 'birth' || uses('breeding'),
    folded: 'season',
    inView: ({ kind }) => !isTrade(kind),
  },
  { Input: MatingSeason, kinds: ['mating'] },
  { Input: BirthsAlarmOffer, kinds: ['mating'], when: ({ edited }) => !edited },
  {
    field: 'declaration',
    label: 'Declaration number',
    placeholder: 'NVD or ASD',
    autoCapitalize: 'characters',
    kinds: MOVEMENT_KINDS,
    when: ofLivestock,
    feature: 'movements',
  },
  { ownFormOnly: true, Input: AlarmOffer, kinds: ['treatment'] },
  { ownFormOnly: true, Input: ShedFields, kinds: ['treatment'], feature: 'supplies' },
  {
    Input: CustomFields,
    fields: ['customValues'],
    when: ({ kind }) => kind !== 'treatment' && kind !== 'valuation',
  },
  { Input: ReferenceField, fields: ['reference'], kinds: UNPRICED, folded: 'reference' },
  { field: 'notes', multiline: true, folded: 'notes' },
];
