export { FinishScreen as default } from '@/features/yard/finish-screen';
