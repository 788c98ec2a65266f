import LogClassScreen from '@/screens/LogClassScreen';

export default LogClassScreen;
