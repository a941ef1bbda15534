import type { AuthTables } from '../auth/tables';
import type { BillingTables } from '../billing/tables';
import type { FarmTables } from '../farms/tables';
import type { MediaTables } from '../media/tables';
import type { XeroTables } from '../xero/tables';
import type { ViewTables } from '../view/tables';

/** Each feature declares its own tables, beside its migration. */
export type Tables = AuthTables &
  BillingTables &
  FarmTables &
  MediaTables &
  XeroTables &
  ViewTables;
