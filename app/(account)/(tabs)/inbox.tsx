import InboxScreen from '@/screens/InboxScreen';

export default InboxScreen;
