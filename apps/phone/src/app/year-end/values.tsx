import type { ReactElement } from 'react';
import { VALUES_SHEET } from '@/features/year-end/values-sheet';
import { SheetScreen } from '@/features/year-end/sheet-screen';

export default function ValuesRoute(): ReactElement {
  return <SheetScreen kind={VALUES_SHEET} />;
}
