export { ChangePassword as default } from '@/components/settings/ChangePassword';
