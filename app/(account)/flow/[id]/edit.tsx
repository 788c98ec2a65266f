import FlowEditorScreen from '@/screens/FlowEditorScreen';

export default FlowEditorScreen;
