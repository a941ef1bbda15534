import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import { hasCode } from '@stockbook/protocol/api-error';
import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { EarTag, Icon } from './art';

const STATUS_ICONS = {
  neutral: mdiInformationOutline,
  good: mdiCheckCircleOutline,
  attention: mdiAlertOutline,
  error: mdiAlertCircleOutline,
};

type WithStatus = PropsWithChildren<{ status: keyof typeof STATUS_ICONS }>;

export function Badge({ status, children }: WithStatus): ReactElement {
  return <span className={`badge ${status}`}>{children}</span>;
}

export function Banner({
  status,
  children,
  action,
}: WithStatus & { action?: ReactNode }): ReactElement {
  return (
    <div className={`banner ${status}`} role={status === 'error' ? 'alert' : undefined}>
      <Icon path={STATUS_ICONS[status]} />
      <p>{children}</p>
      {action}
    </div>
  );
}

export function Loading(): ReactElement {
  return (
    <div className="loading" role="status">
      <span className="unseen">Loading</span>
    </div>
  );
}

export function Failure({ error, retry }: { error: Error; retry?: () => unknown }): ReactElement {
  return (
    <Banner
      status={hasCode(error, 'busy') ? 'attention' : 'error'}
      action={
        retry && (
          <button className="button" onClick={() => retry()}>
            Try again
          </button>
        )
      }
    >
      {error.message}
    </Banner>
  );
}

export function Empty({
  title,
  advice,
  children,
}: PropsWithChildren<{ title: string; advice: string }>): ReactElement {
  return (
    <div className="empty">
      <EarTag />
      <h2>{title}</h2>
      <p>{advice}</p>
      {children}
    </div>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** An answer, with its loading and error states. The answer to an earlier question is dimmed. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  const { data, error, isPlaceholderData, refetch } = query;
  if (data === undefined && !error) return <Loading />;
  return (
    <div className="stack" aria-busy={isPlaceholderData}>
      {error && <Failure error={error} retry={refetch} />}
      {data !== undefined && children(data)}
    </div>
  );
}
