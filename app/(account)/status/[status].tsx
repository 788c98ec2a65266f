import StatusScreen from '@/screens/StatusScreen';

export default StatusScreen;
