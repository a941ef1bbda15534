import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { DeviceContext } from './device';
import { FarmContext, type OpenFarm, SwitchFarmContext } from './farm';
import { holdAccount, type OpenAccount } from './open-account';
import { useServices } from './services';

export interface OpenFailure {
  error: unknown;
  retry: () => void;
}

interface Opening {
  accountId?: string;
  account?: OpenAccount;
  failure?: OpenFailure;
}

export const OpenFailureContext = createContext<OpenFailure | undefined>(undefined);

function useOpening(accountId: string | undefined): Opening {
  const services = useServices();
  const [opening, setOpening] = useState<Opening>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!accountId) return;
    let wanted = true;
    const held = holdAccount(services, accountId);
    const outcome = held.account.then(
      (account): Opening => ({ account }),
      (error: unknown): Opening => ({ failure: { error, retry: () => setAttempt(attempt + 1) } }),
    );
    void outcome.then((result) => {
      if (wanted) setOpening({ accountId, ...result });
    });
    return () => {
      wanted = false;
      setOpening({});
      void held.release();
    };
  }, [services, accountId, attempt]);

  return opening.accountId === accountId ? opening : {};
}

function useOpenFarm(account: OpenAccount | undefined): OpenFarm | undefined {
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [account?.farmId, account?.device.workingSet].map((each) =>
        each?.subscribe(listener),
      );
      return () => stops.forEach((stop) => stop?.());
    },
    [account],
  );
  const setup = useSyncExternalStore(subscribe, () => {
    const farmId = account?.farmId.get();
    return farmId ? account?.device.workingSet.setup(farmId) : undefined;
  });
  return useMemo(() => setup && { farmId: setup.farm.id, setup }, [setup]);
}

/** Nothing waits for a connection: local reads need none, and a request says that it failed. */
function createQueryClient(): QueryClient {
  const atOnce = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: atOnce, mutations: atOnce } });
}

/** Provides the signed-in account's device and its open farm, once there are such. */
export function AccountData({
  accountId,
  children,
}: PropsWithChildren<{ accountId: string | undefined }>): ReactElement {
  const { account, failure } = useOpening(accountId);
  const farm = useOpenFarm(account);
  const [queryClient] = useState(createQueryClient);
  // One account must never be shown what was fetched for another.
  useEffect(() => () => queryClient.clear(), [queryClient, accountId]);

  return (
    <QueryClientProvider client={queryClient}>
      <OpenFailureContext value={failure}>
        <DeviceContext value={account?.device}>
          <SwitchFarmContext value={account?.switchFarm}>
            <FarmContext value={farm}>{children}</FarmContext>
          </SwitchFarmContext>
        </DeviceContext>
      </OpenFailureContext>
    </QueryClientProvider>
  );
}
