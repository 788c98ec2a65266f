import ShareScreen from '@/screens/ShareScreen';

export default ShareScreen;
