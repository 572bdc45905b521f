// The screens that a browser loads after the first figures. They are one chunk: with several, all that any two
// of them share would be loaded up front.
export { ActivityFeed } from '@/components/activity/ActivityFeed';
export { Categories } from '@/components/categories/Categories';
export { EntryDetail } from '@/components/entries/EntryDetail';
export { EditEntry } from '@/components/entry-form/EditEntry';
export { DuplicateEntry, EntryFromAddress } from '@/components/entry-form/NewEntryRoutes';
export { FundForm } from '@/components/funds/FundForm';
export { DeletedEntries } from '@/components/ledger/DeletedEntries';
export { JoinRoute } from '@/components/members/JoinFund';
export { Members } from '@/components/members/Members';
export { Thread } from '@/components/messages/Thread';
export { Threads } from '@/components/messages/Threads';
export { Places } from '@/components/places/Places';
export { Reconcile } from '@/components/reconcile/Reconcile';
export { Reports } from '@/components/reports/Reports';
export { ReportsTab } from '@/components/reports/ReportsTab';
export { Market } from '@/components/services/Market';
export { MyServices } from '@/components/services/MyServices';
export { ServiceDetail } from '@/components/services/ServiceDetail';
export { EditService, NewService } from '@/components/services/ServiceForm';
export { ChangePassword } from '@/components/settings/ChangePassword';
export { DeleteAccount } from '@/components/settings/DeleteAccount';
export { EditProfile } from '@/components/settings/EditProfile';
export { NewRecoveryCode } from '@/components/settings/NewRecoveryCode';
export { Settings } from '@/components/settings/Settings';
export { Subscription } from '@/components/subscription/Subscription';
export { PendingChanges } from '@/components/sync/PendingChanges';
