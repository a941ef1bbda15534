export { LocationsScreen as default } from '@/features/setup/locations-screen';
