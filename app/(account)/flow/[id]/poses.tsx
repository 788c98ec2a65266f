import AddPosesScreen from '@/screens/AddPosesScreen';

export default AddPosesScreen;
