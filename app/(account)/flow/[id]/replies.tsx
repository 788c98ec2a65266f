import RepliesScreen from '@/screens/RepliesScreen';

export default RepliesScreen;
