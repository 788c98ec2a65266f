import LogEntryScreen from '@/screens/LogEntryScreen';

export default LogEntryScreen;
