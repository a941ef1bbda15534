export { XeroSettingsScreen as default } from '@/features/xero/settings-screen';
