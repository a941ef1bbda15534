import { hasCode } from '@stockbook/protocol/api-error';
import { unlocksFeatures } from '@stockbook/protocol/billing';
import { router } from 'expo-router';
import { useAccount } from './session-context';

interface SubscriptionGate {
  /** By the last status that the server gave. */
  unlocked: boolean;
  /** Does the work, or opens Subscribe if the last status or the server says that it is locked. */
  whenSubscribed: <Result>(work: () => Result | Promise<Result>) => Promise<Result | undefined>;
}

export function useSubscriptionGate(): SubscriptionGate {
  const unlocked = unlocksFeatures(useAccount().subscription);
  return {
    unlocked,
    async whenSubscribed(work) {
      try {
        if (unlocked) return await work();
      } catch (error) {
        if (!hasCode(error, 'subscriptionRequired')) throw error;
      }
      router.push('/subscribe');
      return undefined;
    },
  };
}
