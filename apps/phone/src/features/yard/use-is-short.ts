import { useWindowDimensions } from 'react-native';

/** The number pad leaves little room for the animal. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < 760;
}
