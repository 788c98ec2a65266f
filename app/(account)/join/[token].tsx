import JoinScreen from '@/screens/JoinScreen';

export default JoinScreen;
