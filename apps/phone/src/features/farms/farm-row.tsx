import { cappedCount, type FarmSummary } from '@stockbook/device/store/farm-summary';
import type { ReactElement } from 'react';
import { useFormat } from '@/services/device';
import { Badge, Badges } from '@/ui/badge';
import { EarTag } from '@/ui/ear-tag';
import { ListItem } from '@/ui/list-item';
import { Text } from '@/ui/text';
import type { PressHandler } from '@/ui/use-press';

/** An ear tag with the farm's first letter on it. */
export function FarmTag({ name, open }: { name: string; open: boolean }): ReactElement {
  const [initial = ''] = name.toUpperCase();
  return (
    <EarTag size={44} colour={open ? 'green' : 'greenSoft'}>
      <Text
        aria-hidden
        variant="heading"
        colour={open ? 'onGreen' : 'green'}
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </EarTag>
  );
}

interface FarmRowProps {
  summary: FarmSummary;
  open: boolean;
  onPress: PressHandler;
}

export function FarmRow({
  summary: { farm, head, unreconciled },
  open,
  onPress,
}: FarmRowProps): ReactElement {
  const format = useFormat();
  return (
    <ListItem
      title={farm.name}
      leading={<FarmTag name={farm.name} open={open} />}
      figure={format.count(head)}
      unit="head"
      onPress={onPress}
    >
      {(open || unreconciled > 0) && (
        <Badges>
          {open && <Badge status="good" label="Open now" />}
          {unreconciled > 0 && (
            <Badge status="attention" label={`${cappedCount(unreconciled, format)} to reconcile`} />
          )}
        </Badges>
      )}
    </ListItem>
  );
}
