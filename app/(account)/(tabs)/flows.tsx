import FlowsScreen from '@/screens/FlowsScreen';

export default FlowsScreen;
