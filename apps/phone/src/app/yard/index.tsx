export { YardScreen as default } from '@/features/yard/yard-screen';
