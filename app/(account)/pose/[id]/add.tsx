import AddToFlowScreen from '@/screens/AddToFlowScreen';

export default AddToFlowScreen;
