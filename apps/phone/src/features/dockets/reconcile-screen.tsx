import { describeDocket } from '@stockbook/domain/dockets/describe-line';
import { explainDifference } from '@stockbook/domain/dockets/difference';
import type { Lines } from '@stockbook/domain/dockets/docket';
import type { StockRecord } from '@stockbook/domain/model/record';
import { footOf } from '@stockbook/domain/pricing/foot';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ReceiptPhotos } from '@/features/attachments/receipt-photos';
import { Block, Columns } from '@/ui/block';
import { Button } from '@/ui/button';
import { FormError } from '@/ui/form';
import { usePaneWidth } from '@/ui/pane';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { LockNotice } from '../records/detail/lock';
import { FeeFields } from '../records/fields/fee-fields';
import { ReferenceField } from '../records/fields/plain-fields';
import { TaxField } from '../records/fields/tax-field';
import { PricePanel } from '../records/price-panel';
import { ContactField } from './contact-field';
import { DocketPhoto } from './docket-photo';
import { LineGrid } from './line-grid';
import { LineList } from './line-list';
import { NotWhole } from './not-whole';
import { PaidFields } from './paid-fields';
import { useDocket } from './use-docket';
import { type DocketForm, useDocketForm } from './use-docket-form';
import { type DocketSaving, useSaveDocket } from './use-save-docket';

/** The keyboard covers the foot of the docket, so its last line is repeated above the buttons. */
function Footer({
  docket: { terms, lines },
  saving,
}: {
  docket: DocketForm;
  saving: DocketSaving;
}): ReactElement {
  const wide = useIsWide();
  const about = [lines.map(({ input }) => input), terms.setup, terms.format] as const;
  const { total } = footOf(...about);
  const difference = explainDifference(...about);
  return (
    <>
      <FormError control={terms.fields.control} />
      <View style={wide ? styles.along : styles.stacked}>
        <View aria-hidden style={[styles.total, wide && styles.fill]}>
          {total.value && (
            <Text
              variant="detail"
              colour={difference?.fee ? 'amber' : 'muted'}
              align={wide ? 'right' : 'left'}
              style={styles.fill}
            >
              {difference?.title ?? total.label}
            </Text>
          )}
          {total.value && (
            <Text variant="figure" colour="green">
              {total.value}
            </Text>
          )}
        </View>
        <View style={styles.buttons}>
          {saving.changed && <Button label="Save" variant="secondary" onPress={saving.save} />}
          <Button label="Mark reconciled" onPress={saving.reconcile} style={styles.main} />
        </View>
      </View>
    </>
  );
}

/** In less room than this, a photo beside the grid would be too small to read. */
const ROOM_FOR_PHOTO = 1000;

function DocketScreen({ stored }: { stored: Lines }): ReactElement {
  const wide = useIsWide();
  const photoAbove = usePaneWidth() < ROOM_FOR_PHOTO;
  const docket = useDocketForm(stored);
  const saving = useSaveDocket(docket);
  const { terms, lines } = docket;
  const inputs = lines.map(({ input }) => input);
  const charges = (
    <>
      <ContactField form={terms} />
      <ReferenceField form={terms} />
      <FeeFields laidOut form={terms} />
      <TaxField form={terms} />
    </>
  );
  const foot = (
    <>
      <PricePanel lines={inputs} record={inputs.length === 1 ? inputs[0] : undefined} />
      <PaidFields docket={docket} />
    </>
  );
  return (
    <Screen
      title={describeDocket(stored, terms.setup, terms.format).title}
      subtitle={`Reconcile · ${terms.setup.farm.name}`}
      scroll={!wide}
      footer={<Footer docket={docket} saving={saving} />}
    >
      {wide ? (
        <View style={[styles.desk, photoAbove && styles.photoAbove]}>
          <ScrollView
            style={photoAbove ? styles.fill : styles.paper}
            keyboardShouldPersistTaps="handled"
          >
            <Block style={styles.sheet}>
              <LineGrid docket={docket} problems={saving.lineProblems} />
              <Columns least={300}>
                <View style={styles.column}>{charges}</View>
                <View style={styles.column}>{foot}</View>
              </Columns>
            </Block>
          </ScrollView>
          <DocketPhoto above={photoAbove} recordId={stored[0].id} />
        </View>
      ) : (
        <>
          <Block>
            <ReceiptPhotos recordId={stored[0].id} />
          </Block>
          <LineList docket={docket} problems={saving.lineProblems} />
          <Block>
            {charges}
            {foot}
          </Block>
        </>
      )}
    </Screen>
  );
}

export function ReconcileScreen({ record }: { record: StockRecord }): ReactElement {
  const query = useDocket(record);
  // Once the form is open it stays, whatever a backup brings, so that no typing is lost.
  const [stored, setStored] = useState<Lines>();
  const [first, ...others] = query.data?.state === 'whole' ? query.data.lines : [];
  if (!stored && first && !first.reconciledAt) setStored([first, ...others]);
  if (stored) return <DocketScreen stored={stored} />;
  return (
    <Screen padded title="Reconcile">
      <Loaded query={query}>
        {(docket) => {
          if (docket.state !== 'whole') return <NotWhole docket={docket} />;
          return first ? (
            <LockNotice record={first} />
          ) : (
            <Empty title="This record has been deleted" message="There is nothing to reconcile." />
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  photoAbove: { flexDirection: 'column-reverse' },
  paper: { flexGrow: 0.15, flexShrink: 1, flexBasis: 720 },
  sheet: { paddingBottom: 24 },
  column: { gap: 16 },
  fill: { flex: 1 },
  stacked: { gap: 8, marginTop: -8 },
  along: { flexDirection: 'row', alignItems: 'center', gap: 24 },
  total: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  buttons: { flexDirection: 'row', gap: 8 },
  main: { flexGrow: 1, flexShrink: 1 },
});
