import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';

interface FoldProps extends PropsWithChildren {
  label: string;
  icon?: IconName;
  /** Something inside has a value, and so must be in view. */
  needed: boolean;
}

/** Rarer fields, behind one tap. Once open it stays open, so nothing vanishes while it is typed in. */
export function Fold({ label, icon = 'plus', needed, children }: FoldProps): ReactNode {
  const [open, setOpen] = useState(needed);
  if (needed && !open) setOpen(true);
  if (open) return children;
  return (
    <Button
      variant="quiet"
      icon={icon}
      label={label}
      onPress={() => setOpen(true)}
      style={foldStyles.opener}
    />
  );
}

export const foldStyles = StyleSheet.create({
  opener: { alignSelf: 'flex-start', marginVertical: -8, paddingLeft: 0 },
});
