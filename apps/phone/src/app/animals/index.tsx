export { AnimalsScreen as default } from '@/features/animals/animals-screen';
