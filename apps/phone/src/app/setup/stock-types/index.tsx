export { StockTypesScreen as default } from '@/features/setup/stock-types-screen';
