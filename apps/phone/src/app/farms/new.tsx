export { NewFarmScreen as default } from '@/features/farms/new-farm-screen';
