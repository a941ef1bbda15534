import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type Action, Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';

interface FoldProps extends PropsWithChildren {
  label: string;
  icon?: IconName;
  /** Something inside has a value, and so must be in view. */
  needed: boolean;
}

/** Rarer fields, behind one tap. Once open it stays open, so nothing vanishes while it is typed in. */
export function Fold({ label, icon, needed, children }: FoldProps): ReactNode {
  const [open, setOpen] = useState(needed);
  if (needed && !open) setOpen(true);
  return open ? children : <FoldButton icon={icon} label={label} onPress={() => setOpen(true)} />;
}

/** A quiet button that lines up with the fields above and below it. */
export function FoldButton({ icon = 'plus', ...action }: Action): ReactElement {
  return <Button variant="quiet" icon={icon} {...action} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -8, paddingLeft: 0 },
});
