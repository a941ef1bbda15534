export { ImportBoundariesScreen as default } from '@/features/map/boundaries/import-screen';
