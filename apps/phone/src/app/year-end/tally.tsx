import type { ReactElement } from 'react';
import { TALLY_SHEET } from '@/features/year-end/tally-sheet';
import { SheetScreen } from '@/features/year-end/sheet-screen';

export default function TallyRoute(): ReactElement {
  return <SheetScreen kind={TALLY_SHEET} />;
}
