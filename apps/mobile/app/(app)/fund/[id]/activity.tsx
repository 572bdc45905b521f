import { ActivityFeed } from '@/components/activity/ActivityFeed';
import { fundRoute } from '@/components/funds/FundGate';

export default fundRoute('Activity', ActivityFeed);
