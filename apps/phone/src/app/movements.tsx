export { MovementsScreen as default } from '@/features/movements/movements-screen';
