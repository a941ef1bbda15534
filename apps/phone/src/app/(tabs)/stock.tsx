export { StockScreen as default } from '@/features/stock/stock-screen';
