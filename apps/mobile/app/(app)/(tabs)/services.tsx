export { Market as default } from '@/components/services/Market';
