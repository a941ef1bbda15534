export { OpeningStockScreen as default } from '@/features/setup/opening-stock-screen';
