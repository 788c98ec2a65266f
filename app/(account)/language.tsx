import LanguageScreen from '@/screens/LanguageScreen';

export default LanguageScreen;
