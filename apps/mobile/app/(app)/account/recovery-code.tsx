export { NewRecoveryCode as default } from '@/components/settings/NewRecoveryCode';
