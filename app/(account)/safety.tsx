import SafetyScreen from '@/screens/SafetyScreen';

export default SafetyScreen;
