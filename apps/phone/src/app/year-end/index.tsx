export { YearEndScreen as default } from '@/features/year-end/year-end-screen';
