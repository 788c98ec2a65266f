import FlowScreen from '@/screens/FlowScreen';

export default FlowScreen;
