import { rarer } from '@/rarer-screens';

export default rarer((screens) => screens.EntryFromAddress);
