import type { ReactElement } from 'react';
import { AGE_UP_SHEET } from '@/features/year-end/age-up-sheet';
import { SheetScreen } from '@/features/year-end/sheet-screen';

export default function AgeUpRoute(): ReactElement {
  return <SheetScreen kind={AGE_UP_SHEET} />;
}
