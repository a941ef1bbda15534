import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/ui/chips';
import { FormText } from '@/ui/form';
import { EDGE, TARGET } from '@/ui/theme';
import { useLatest } from '../form/use-latest';
import type { FormProps } from '../form/use-record-form';

const USUAL_CAUSES = ['Birthing', 'Weather', 'Illness', 'Injury', 'Predator', 'Unknown'];
const MOST_OFFERED = 10;

/** The farm's own causes are offered first, so that one cause is not spelt three ways. */
export function CauseField({ form: { fields, values } }: FormProps): ReactElement {
  const own = useLatest('death')?.flatMap(({ cause }) => cause ?? []);
  const causes = own && [...new Set([...own, ...USUAL_CAUSES])].slice(0, MOST_OFFERED);
  return (
    <View style={styles.field}>
      <FormText control={fields.control} name="cause" label="Cause" placeholder="Optional" />
      <View style={styles.causes}>
        <ChipRow scroll>
          {causes?.map((cause) => (
            <Chip
              key={cause}
              label={cause}
              selected={cause === values.cause}
              onPress={() =>
                fields.setValue('cause', cause === values.cause ? '' : cause, { shouldDirty: true })
              }
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  causes: { minHeight: TARGET, marginHorizontal: -EDGE },
});
