import SubscriptionScreen from '@/screens/SubscriptionScreen';

export default SubscriptionScreen;
