import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { AppState } from 'react-native';
import { hasUnsavedChanges } from '@/platform/browser/tab-claim';
import { acceptUpdate, updateReady } from '@/platform/browser/updates';
import { haltAccounts } from '@/services/open-account';
import { type Services, useServices } from '@/services/services';
import { useWatched } from '@/services/signal';
import { Banner } from '@/ui/banner';
import { toastError } from '@/ui/toast';

async function update(services: Services, stillWanted = (): boolean => true): Promise<void> {
  if (await hasUnsavedChanges()) {
    toastError('Save or close the open form first.');
    return;
  }
  await acceptUpdate();
  if (!stillWanted()) return;
  await haltAccounts(services);
  location.reload();
}

/** Out of sight, with no other screen open under or over this one. */
const isIdle = (): boolean =>
  AppState.currentState === 'background' &&
  !router.canDismiss() &&
  !document.querySelector('[role=dialog]');

/** It stands on Home, so that no form is ever updated away. */
export function UpdateNotice(): ReactElement | null {
  const services = useServices();
  const ready = useWatched(updateReady);
  useFocusEffect(
    useCallback(() => {
      const updateIfIdle = (): void => {
        if (ready && isIdle()) void update(services, isIdle);
      };
      updateIfIdle();
      const watching = AppState.addEventListener('change', updateIfIdle);
      return () => watching.remove();
    }, [ready, services]),
  );

  if (!ready) return null;
  return (
    <Banner
      inset
      status="good"
      icon="update"
      title="A new version is ready"
      message="It takes a moment, and your records stay as they are."
      action={{ label: 'Update now', onPress: () => update(services) }}
    />
  );
}
