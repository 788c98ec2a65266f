import SharedFlowScreen from '@/screens/SharedFlowScreen';

export default SharedFlowScreen;
