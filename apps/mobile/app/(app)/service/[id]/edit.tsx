export { EditService as default } from '@/components/services/ServiceForm';
