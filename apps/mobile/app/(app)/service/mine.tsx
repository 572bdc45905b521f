export { MyServices as default } from '@/components/services/MyServices';
