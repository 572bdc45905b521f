export { Subscription as default } from '@/components/subscription/Subscription';
