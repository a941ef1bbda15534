import type { Contact } from '@stockbook/domain/model/contact';
import { dialledNumber } from '@stockbook/domain/values/phone-number';
import type { PropsWithChildren, ReactElement } from 'react';
import { IconButton } from '@/ui/icon-button';
import { ListItem } from '@/ui/list-item';
import { dial } from './dial';
import { ROLES } from './roles';

/** Children are more buttons, after Call. */
export function ContactRow({
  contact: { id, name, role, phone },
  children,
}: PropsWithChildren<{ contact: Contact }>): ReactElement {
  const number = dialledNumber(phone);
  const buttons = (
    <>
      {number ? (
        <IconButton label={`Call ${name}`} icon="phone" onPress={() => dial('tel', number)} />
      ) : null}
      {children}
    </>
  );
  return (
    <ListItem
      icon={ROLES[role].icon}
      title={name}
      detail={[ROLES[role].label, phone].filter(Boolean).join(' · ')}
      trailing={(number ?? children) ? buttons : undefined}
      href={`/contacts/${id}`}
    />
  );
}
