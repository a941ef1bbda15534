export { StockTypeScreen as default } from '@/features/setup/stock-type-screen';
