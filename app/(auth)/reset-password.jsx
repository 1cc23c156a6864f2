export { default } from '@/components/account/PasswordResetScreen';
