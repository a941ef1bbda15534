import {
  mdiBabyBottleOutline,
  mdiBarley,
  mdiBookOpenOutline,
  mdiCartOutline,
  mdiGavel,
  mdiGraveStone,
  mdiPailMinusOutline,
  mdiSwapHorizontal,
  mdiTagArrowRightOutline,
  mdiTallyMark5,
  mdiWeight,
} from '@mdi/js';
import type { RecordKind } from '@stockbook/domain/model/record';

export const KIND_ICONS: Record<RecordKind, string> = {
  purchase: mdiCartOutline,
  sale: mdiGavel,
  birth: mdiBabyBottleOutline,
  death: mdiGraveStone,
  transfer: mdiSwapHorizontal,
  weighing: mdiWeight,
  opening: mdiBookOpenOutline,
  reclass: mdiTagArrowRightOutline,
  count: mdiTallyMark5,
  produced: mdiBarley,
  used: mdiPailMinusOutline,
};
