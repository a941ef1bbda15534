import { type Group, groupsDiffer } from '@stockbook/domain/ledger/groups';
import type { Way } from '@stockbook/domain/records/draft';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { useFarm } from '@/services/farm';
import { Columns } from '@/ui/block';
import { FormNumber, FormText } from '@/ui/form';
import { IconButton } from '@/ui/icon-button';
import { Picker } from '@/ui/picker';
import { Text } from '@/ui/text';
import { EDGE, ruledLine, themedStyles } from '@/ui/theme';
import { EVEN_MIX, groupOptions, THE_OLDEST, whichKey } from '../mobs/which-options';
import type { DraftValues } from './draft-values';

interface WayFieldsProps {
  form: UseFormReturn<DraftValues>;
  index: number;
  title: string;
  /** As far as it has been typed. */
  way: Way;
  groups: readonly Group[];
  justAdded: boolean;
  onRemove: () => void;
}

export function WayFields({
  form,
  index,
  title,
  way,
  groups,
  justAdded,
  onRemove,
}: WayFieldsProps): ReactElement {
  const styles = useStyles();
  const { setup, format } = useFarm();
  const { control } = form;
  const options = [EVEN_MIX, THE_OLDEST, ...groupOptions(groups, setup, format)];
  return (
    <View role="group" aria-label={title} style={[styles.way, index > 0 && styles.follows]}>
      <View style={styles.heading}>
        <Text variant="heading" colour="green" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton label={`Remove: ${title}`} icon="close" onPress={onRemove} />
      </View>
      <Columns least={96}>
        <FormNumber
          whole
          autoFocus={justAdded}
          control={control}
          name={`ways.${index}.head`}
          label="Head"
          placeholder={
            way.quantityMilli ? `Rest: ${format.quantity(way.quantityMilli)}` : undefined
          }
        />
        <FormNumber
          control={control}
          name={`ways.${index}.weight`}
          label="Average"
          unit={setup.farm.weightUnit}
        />
        <FormText
          control={control}
          name={`ways.${index}.toMob`}
          label="Mob name"
          placeholder="Optional"
        />
      </Columns>
      {groupsDiffer(groups) && (
        <Picker
          label="Which ones?"
          options={options}
          value={whichKey(way)}
          onChange={(key) =>
            form.setValue(`ways.${index}.which`, options.find(({ value }) => value === key)?.which)
          }
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  way: {
    gap: 12,
    marginHorizontal: -EDGE,
    paddingHorizontal: EDGE,
    paddingBottom: 16,
    borderTopWidth: 1,
    ...ruledLine(colours),
  },
  follows: { marginTop: -17 },
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: -12, marginRight: -12 },
  title: { flex: 1 },
}));
