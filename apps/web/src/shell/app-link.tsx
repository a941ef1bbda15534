import type { ReactElement } from 'react';
import { useSetup } from '../farms/farm-context';
import { Icon } from '../ui/art';
import { appPath } from './paths';

/** Leads into the app, at one of its own paths in the open farm. */
export function AppLink({
  to,
  icon,
  label,
}: Record<'to' | 'icon' | 'label', string>): ReactElement {
  return (
    <a className="button" href={appPath(useSetup().farm.id, to)}>
      <Icon path={icon} />
      {label}
    </a>
  );
}
