import type { ReactElement } from 'react';
import { ContactField } from '../../dockets/contact-field';
import type { FormProps } from '../form/use-record-form';
import { PricePanel } from '../price-panel';
import { FeeFields } from './fee-fields';
import { ReferenceField } from './plain-fields';
import { PriceFields } from './price-fields';
import { TaxField } from './tax-field';

/** What a purchase or a sale takes from its docket. */
export function DocketFields({ form }: FormProps): ReactElement {
  return (
    <>
      <PriceFields form={form} />
      <FeeFields form={form} />
      {form.input.priceMode && <TaxField form={form} />}
      {!form.edited?.docketId && <PricePanel record={form.input} />}
      <ContactField form={form} />
      <ReferenceField form={form} />
    </>
  );
}
