import { Categories } from '@/components/categories/Categories';
import { fundRoute } from '@/components/funds/FundGate';

export default fundRoute('Categories', Categories);
