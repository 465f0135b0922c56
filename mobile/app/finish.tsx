export { FinishScreen as default } from '@/screens/FinishScreen';
