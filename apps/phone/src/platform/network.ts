import type { Connection } from '@stockbook/device/backup/schedule';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { createSignal, type Watched } from '@/services/signal';

export function watchNetwork(): Watched<Connection> {
  const connection = createSignal<Connection>('cellular');
  const show = ({ isConnected, type }: NetworkState): void => {
    if (isConnected === false) connection.set('offline');
    else connection.set(type === NetworkStateType.CELLULAR ? 'cellular' : 'wifi');
  };
  addNetworkStateListener(show);
  void getNetworkStateAsync().then(show);
  return connection;
}
