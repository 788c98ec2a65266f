import SignInLinkScreen from '@/screens/SignInLinkScreen';

export default SignInLinkScreen;
