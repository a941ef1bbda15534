import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/services/services';

/** A component of its own, so that a change of route redraws nothing else. */
export function ReportViews(): null {
  const { monitor } = useServices();
  const segments: string[] = useSegments();
  const pattern = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;
  useEffect(() => monitor?.showView(pattern), [monitor, pattern]);
  return null;
}
