// The screens that a browser loads after the first figures. They are one chunk: with several, all that any two
// of them share would be loaded up front. What records entries is not here: it must open if the connection ends early.
export { ActivityFeed } from '@/components/activity/ActivityFeed';
export { ChangeDetail } from '@/components/activity/ChangeDetail';
export { Categories } from '@/components/categories/Categories';
export { ChargeForm } from '@/components/dues/ChargeForm';
export { NewPlan } from '@/components/dues/PlanForm';
export { RatesAndCharges } from '@/components/dues/RatesAndCharges';
export { EditChargeRoute, EditPlanRoute, RatesRoute } from '@/components/dues/routes';
export {
  EditSchedule,
  RecordOccurrence,
  RepeatEntry,
  UnpayEntry,
} from '@/components/entry-form/ScheduleForms';
export { FundForm } from '@/components/funds/FundForm';
export { ImportDetail } from '@/components/imports/ImportDetail';
export { ImportStart } from '@/components/imports/ImportStart';
export { DeletedEntries } from '@/components/ledger/DeletedEntries';
export { JoinRoute } from '@/components/members/JoinFund';
export { Members } from '@/components/members/Members';
export { Thread } from '@/components/messages/Thread';
export { Threads } from '@/components/messages/Threads';
export { Places } from '@/components/places/Places';
export { EditBudget, NewBudget } from '@/components/plans/BudgetForm';
export { ComingUp } from '@/components/plans/ComingUp';
export { NeedsAttention } from '@/components/plans/NeedsAttention';
export { Plans } from '@/components/plans/Plans';
export { FundTarget } from '@/components/plans/FundTarget';
export { ScheduleDetail } from '@/components/plans/ScheduleDetail';
export { Reconcile } from '@/components/reconcile/Reconcile';
export { AddPeople } from '@/components/people/AddPeople';
export { PersonRoute } from '@/components/people/PersonPage';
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
export { SettleUp } from '@/components/settling/SettleUp';
export { LinkDetail } from '@/components/statements/LinkDetail';
export { Links } from '@/components/statements/Links';
export { Slip } from '@/components/statements/Slip';
export { Statement } from '@/components/statements/Statement';
export { Subscription } from '@/components/subscription/Subscription';
export { SelectionBar } from '@/components/tidying/SelectionBar';
