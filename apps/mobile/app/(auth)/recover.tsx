export { Recover as default } from '@/components/auth/Recover';
