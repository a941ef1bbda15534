export { SubscribeScreen as default } from '@/features/account/subscribe/subscribe-screen';
