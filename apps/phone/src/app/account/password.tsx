export { PasswordScreen as default } from '@/features/account/password-screen';
