export { NewService as default } from '@/components/services/ServiceForm';
