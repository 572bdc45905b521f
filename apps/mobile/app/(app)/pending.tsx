export { PendingChanges as default } from '@/components/sync/PendingChanges';
