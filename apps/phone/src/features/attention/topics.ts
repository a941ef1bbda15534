import { readConflicts } from '@stockbook/device/attention/conflicts';
import { readDatedAhead } from '@stockbook/device/attention/dated-ahead';
import { readDoubles } from '@stockbook/device/attention/doubles';
import { readMisses, readWithheldSales } from '@stockbook/device/attention/misses';
import { readPutRight } from '@stockbook/device/attention/notices';
import { readShortfalls } from '@stockbook/device/attention/shortfalls';
import { readChangedYears } from '@stockbook/device/year-end/late-changes';
import { rowWords } from '@stockbook/domain/model/tables';
import { recordTitle } from '@stockbook/domain/records/describe';
import { type Merge, namesakes } from '@stockbook/domain/setup/merge';
import { yearName } from '@stockbook/domain/year-end/financial-year';
import { AmissSection } from '../corrections/amiss-section';
import { ChangedYearSection } from '../year-end/changed-year-section';
import { ConflictSection } from './conflict-section';
import { DatedAheadSection } from './dated-ahead-section';
import { DoubleSection } from './double-section';
import { NamesakeSection } from './namesake-section';
import { PutRightSection } from './put-right-section';
import { ShortfallSection, shortfallTitle } from './shortfall-section';
import { type Topic, topic } from './topic';

/** What Needs attention lists. Doubles come first, since removing one often mends the rest. */
export const TOPICS: Topic[] = [
  topic({
    icon: 'content-duplicate',
    title: 'Recorded twice?',
    note: 'Two devices each recorded this before seeing the other’s.',
    read: readDoubles,
    summary: ({ first, more, counted, setup, format }) => ({
      title: counted('likely double'),
      detail: more
        ? 'Each was recorded on two devices'
        : `${recordTitle(first.kept, setup, format)}, on two devices`,
    }),
    Item: DoubleSection,
  }),
  topic({
    icon: 'alert-octagon-outline',
    title: 'Gone inside a withholding',
    note: 'These were recorded without knowing of the treatment. If treated stock went, tell whoever has the meat.',
    read: readWithheldSales,
    summary: ({ first, more, count, setup, format }) => ({
      title: more
        ? `${count} sales inside a withholding`
        : recordTitle(first.record, setup, format),
      detail: 'Treated stock may have gone',
    }),
    Item: AmissSection,
  }),
  topic({
    icon: 'needle',
    title: 'Treated or weighed, but not there',
    note: 'The book has this stock somewhere else at the time. A withholding may be missing until that is put right.',
    read: readMisses,
    summary: ({ first, more, count, setup, format }) => ({
      title: more ? `${count} records miss their stock` : `A ${first.record.kind} misses its stock`,
      detail: recordTitle(first.record, setup, format),
    }),
    Item: AmissSection,
  }),
  topic({
    icon: 'scale-unbalanced',
    title: 'Below zero',
    note: 'Between them, two devices took out more than was there. Correct or delete a record, or accept it.',
    read: readShortfalls,
    summary: ({ first, more, counted, setup, format }) => ({
      title: shortfallTitle(first, setup, format),
      detail: more
        ? `One of ${counted('place')} that went below zero`
        : 'More went out than was there',
    }),
    Item: ShortfallSection,
  }),
  topic({
    icon: 'lock-alert-outline',
    title: 'A closed year has changed',
    note: 'A device that had not heard of the closing changed it. The change is kept. Accept the new figures and tell your accountant, or reopen the year to undo it.',
    read: (farm, _most, { setup }) => readChangedYears(farm, setup.farm),
    summary: ({ first, more, count }) => ({
      title: more
        ? `${count} closed years have changed`
        : `${yearName(first.year)} has changed since it was closed`,
      detail: 'See what it did to the figures',
    }),
    Item: ChangedYearSection,
  }),
  topic({
    icon: 'compare-horizontal',
    title: 'Changed on two devices',
    note: 'Whatever you choose, both versions stay in the history.',
    read: readConflicts,
    summary: ({ count }) => ({
      title: `${count} changed on two devices`,
      detail: 'Choose what to keep',
    }),
    Item: ConflictSection,
  }),
  topic({
    icon: 'calendar-alert',
    title: 'Dated after today',
    note: 'A device’s clock is wrong, perhaps this one’s. Today’s figures leave these out.',
    read: (farm, most, { device }) => readDatedAhead(farm, most, device.today()),
    summary: ({ counted }) => ({
      title: `${counted('record')} dated after today`,
      detail: 'Left out of today’s figures',
    }),
    Item: DatedAheadSection,
  }),
  topic<Merge & { id: string }>({
    icon: 'call-merge',
    title: 'Two of one name',
    note: 'Merge them if they are the same. If not, rename one.',
    read: (_farm, _most, { setup }) => namesakes(setup),
    summary: ({ first, more, counted }) => ({
      title: more ? `${counted('name')} used twice` : `Two called ${first.into.name}`,
      detail: 'Merge them, or rename one',
    }),
    Item: NamesakeSection,
  }),
  topic({
    icon: 'auto-fix',
    title: 'Put right for you',
    note: 'Two devices made changes that could not both stand.',
    read: readPutRight,
    summary: ({ first, counted, setup, format }) => ({
      title: `${counted('change')} to check`,
      detail: rowWords(first.table, first.row, setup, format).title,
    }),
    Item: PutRightSection,
  }),
];
