export { XeroScreen as default } from '@/features/xero/xero-screen';
