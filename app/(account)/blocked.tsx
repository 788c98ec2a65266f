import BlockedScreen from '@/screens/BlockedScreen';

export default BlockedScreen;
