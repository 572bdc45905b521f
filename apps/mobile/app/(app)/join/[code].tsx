export { JoinRoute as default } from '@/components/members/JoinFund';
