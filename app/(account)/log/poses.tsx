import LogPosesScreen from '@/screens/LogPosesScreen';

export default LogPosesScreen;
