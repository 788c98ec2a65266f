import LogScreen from '@/screens/LogScreen';

export default LogScreen;
