export { AttentionScreen as default } from '@/features/attention/attention-screen';
