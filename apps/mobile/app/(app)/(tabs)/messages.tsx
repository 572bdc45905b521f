export { Threads as default } from '@/components/messages/Threads';
