export { FarmSettingsScreen as default } from '@/features/setup/farm-settings-screen';
