import { REPORT_NAMES } from '@stockbook/domain/reports/catalogue';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportScreen } from '@/features/reports/report-screen';

export default function ReportRoute(): ReactElement {
  const { report } = useLocalSearchParams();
  const name = REPORT_NAMES.find((each) => each === report);
  return name ? <ReportScreen key={name} name={name} /> : <Redirect href="/reports" />;
}
