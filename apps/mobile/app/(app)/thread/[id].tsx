export { Thread as default } from '@/components/messages/Thread';
