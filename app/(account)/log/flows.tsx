import LogFlowScreen from '@/screens/LogFlowScreen';

export default LogFlowScreen;
