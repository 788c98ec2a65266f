import ClassesScreen from '@/screens/ClassesScreen';

export default ClassesScreen;
