export { FarmsScreen as default } from '@/features/farms/farms-screen';
