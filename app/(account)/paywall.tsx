import PaywallScreen from '@/screens/PaywallScreen';

export default PaywallScreen;
