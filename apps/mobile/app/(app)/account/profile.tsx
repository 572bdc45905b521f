export { EditProfile as default } from '@/components/settings/EditProfile';
