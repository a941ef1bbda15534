export { SpeciesScreen as default } from '@/features/species/species-screen';
