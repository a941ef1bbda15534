import { createSetup, type Setup } from '@stockbook/domain/model/setup';
import { hasCode } from '@stockbook/protocol/api-error';
import { viewSetup } from '@stockbook/protocol/view';
import { createContext, type ReactElement, use, useEffect, useEffectEvent, useMemo } from 'react';
import { Outlet, useLocation, useParams } from 'react-router';
import { useRead } from '../api/client';
import { NotFoundPage } from '../shell/error-pages';
import { Failure, Loading } from '../ui/states';

const SetupContext = createContext<Setup | undefined>(undefined);

/** The open farm, with the names of its stock types, locations and contacts. */
export function useSetup(): Setup {
  return use(SetupContext) as Setup;
}

function OpenFarm({ farmId }: { farmId: string }): ReactElement {
  const { data: rows, error, isStale, refetch } = useRead(viewSetup, { params: { farmId } });
  const setup = useMemo(() => rows && createSetup(rows), [rows]);
  // Any page may bring records that name something which was backed up since the last.
  const { key } = useLocation();
  const freshen = useEffectEvent(() => isStale && refetch({ cancelRefetch: false }));
  useEffect(() => void freshen(), [key]);

  if (hasCode(error, 'farmDeleted')) return <NotFoundPage what="This farm has been deleted" />;
  if (hasCode(error, 'notFound')) return <NotFoundPage what="This farm is not in your account" />;
  if (!setup)
    return (
      <div className="page">{error ? <Failure error={error} retry={refetch} /> : <Loading />}</div>
    );
  return (
    <SetupContext value={setup}>
      <Outlet />
    </SetupContext>
  );
}

/** Keyed, so that one farm's figures never stand in for another's while they load. */
export function FarmOutlet(): ReactElement {
  const { farmId = '' } = useParams();
  return <OpenFarm key={farmId} farmId={farmId} />;
}
