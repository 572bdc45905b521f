export { ServiceDetail as default } from '@/components/services/ServiceDetail';
