import { createBrowserRouter, type RouteObject } from 'react-router';
import { SubscriptionPage } from '../account/subscription-page';
import { AnimalPage } from '../animals/animal-page';
import { AnimalsPage } from '../animals/animals-page';
import { MovementsPage } from '../animals/movements-page';
import { DashboardPage } from '../dashboard/dashboard-page';
import { DownloadsPage } from '../downloads/downloads-page';
import { FarmOutlet } from '../farms/farm-context';
import { FarmsPage, FirstPage } from '../farms/farms-page';
import { RecordPanel } from '../records/record-panel';
import { RecordsPage } from '../records/records-page';
import { AllFarmsPage } from '../reports/all-farms-page';
import { ReportPage } from '../reports/report-page';
import { StockPage } from '../stock/stock-page';
import { Loading } from '../ui/states';
import { CrashPage, NotFoundPage } from './error-pages';
import { Shell } from './shell';

const FARM_PAGES: RouteObject[] = [
  { index: true, Component: DashboardPage },
  { path: 'stock', Component: StockPage },
  {
    path: 'records',
    Component: RecordsPage,
    children: [{ path: ':recordId', Component: RecordPanel }],
  },
  { path: 'animals', Component: AnimalsPage },
  { path: 'animals/:animalId', Component: AnimalPage },
  { path: 'movements', Component: MovementsPage },
  { path: 'reports/:report', Component: ReportPage },
  { path: 'downloads', Component: DownloadsPage },
  { path: 'map', lazy: async () => ({ Component: (await import('../map/map-page')).MapPage }) },
];

export const router = createBrowserRouter([
  {
    Component: Shell,
    ErrorBoundary: CrashPage,
    HydrateFallback: Loading,
    children: [
      {
        // A page that crashes leaves the side bar standing.
        ErrorBoundary: CrashPage,
        children: [
          { index: true, Component: FirstPage },
          { path: 'app', Component: FirstPage },
          { path: 'app/farms', Component: FarmsPage },
          { path: 'app/farms/:farmId', Component: FarmOutlet, children: FARM_PAGES },
          { path: 'app/trading', Component: AllFarmsPage },
          { path: 'app/subscription', Component: SubscriptionPage },
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
]);
