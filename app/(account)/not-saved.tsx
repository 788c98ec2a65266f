import NotSavedScreen from '@/screens/NotSavedScreen';

export default NotSavedScreen;
