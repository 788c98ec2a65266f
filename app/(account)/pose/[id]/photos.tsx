import PhotoScreen from '@/screens/PhotoScreen';

export default PhotoScreen;
