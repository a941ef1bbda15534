import type { Feature } from '@stockbook/domain/records/features';
import { useFeatures } from '@/services/features';
import type { IconName } from '@/ui/icon';

interface Page {
  title: string;
  detail: string;
  icon: IconName;
  href: string;
  /** Only farms that use this have the page. */
  feature?: Feature;
}

/** These also have buttons on Home. */
export const BOOK_PAGES: Page[] = [
  {
    title: 'Animals',
    detail: 'Find one by its tag',
    icon: 'tag-outline',
    href: '/animals',
    feature: 'tags',
  },
  {
    title: 'Records',
    detail: 'Find, check or change one',
    icon: 'notebook-outline',
    href: '/records',
  },
  {
    title: 'Reconcile',
    detail: 'Match trades to their dockets',
    icon: 'receipt-text-check-outline',
    href: '/reconcile',
  },
  {
    title: 'Reports',
    detail: 'Stock, trading and weight gain',
    icon: 'chart-line',
    href: '/reports',
  },
];

export const MENU: Record<string, Page[]> = {
  'The book': [
    ...BOOK_PAGES,
    {
      title: 'Year end',
      detail: 'Tally, value and close the year',
      icon: 'calendar-check-outline',
      href: '/year-end',
    },
  ],
  'The farm': [
    { title: 'Health', detail: 'Treatments and withholding', icon: 'needle', href: '/health' },
    {
      title: 'Movements',
      detail: 'What is still to report',
      icon: 'truck-outline',
      href: '/movements',
      feature: 'tags',
    },
    { title: 'Alarms', detail: 'Reminders for jobs', icon: 'bell-outline', href: '/alarms' },
    {
      title: 'Contacts',
      detail: 'Buyers, sellers, agents and vets',
      icon: 'account-multiple-outline',
      href: '/contacts',
    },
    {
      title: 'Setup',
      detail: 'Stock types, locations and units',
      icon: 'tune-variant',
      href: '/setup',
    },
  ],
  Settings: [
    {
      title: 'Backup & Sync',
      detail: 'Back up, restore and Xero',
      icon: 'cloud-upload-outline',
      href: '/backup',
    },
    {
      title: 'Import',
      detail: 'Bring in a spreadsheet',
      icon: 'file-table-outline',
      href: '/import',
    },
    {
      title: 'Account',
      detail: 'Sign-in and subscription',
      icon: 'account-circle-outline',
      href: '/account',
    },
  ],
};

/** The menu's headings, each with the pages that this farm has. */
export function useMenu(): [string, Page[]][] {
  const uses = useFeatures();
  return Object.entries(MENU).map(([heading, pages]) => [
    heading,
    pages.filter(({ feature }) => !feature || uses(feature)),
  ]);
}
