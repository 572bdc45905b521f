export { ReportsTab as default } from '@/components/reports/ReportsTab';
