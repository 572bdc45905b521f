import { Categories } from '@/components/categories/Categories';
import { fundRoute } from '@/components/fund-gate/FundGate';

export default fundRoute('Categories', Categories);
