export { redirectSystemPath } from '@/navigation/systemLink';
