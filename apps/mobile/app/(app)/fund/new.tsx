export { FundForm as default } from '@/components/funds/FundForm';
