export { EntryFromAddress as default } from '@/components/entry-form/NewEntryRoutes';
