export { FundTabs as default } from '@/components/shell/FundTabs';
