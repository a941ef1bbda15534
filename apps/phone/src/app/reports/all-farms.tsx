export { AllFarmsScreen as default } from '@/features/reports/all-farms-screen';
