export { LocationScreen as default } from '@/features/setup/location-screen';
