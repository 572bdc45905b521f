import { ActivityFeed } from '@/components/activity/ActivityFeed';
import { fundRoute } from '@/components/fund-gate/FundGate';

export default fundRoute('Activity', ActivityFeed);
