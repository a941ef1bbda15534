export { NewTreatmentScreen as default } from '@/features/health/treatment-screens';
