import FlowLinkScreen from '@/screens/FlowLinkScreen';

export default FlowLinkScreen;
