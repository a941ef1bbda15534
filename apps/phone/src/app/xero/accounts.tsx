export { StockAccountsScreen as default } from '@/features/xero/stock-accounts-screen';
