export { AvoidScreen as default } from '@/screens/AvoidScreen';
