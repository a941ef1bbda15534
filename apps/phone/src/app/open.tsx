export { OpenScreen as default } from '@/features/browser/open-screen';
