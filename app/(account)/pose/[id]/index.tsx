import PoseScreen from '@/screens/PoseScreen';

export default PoseScreen;
