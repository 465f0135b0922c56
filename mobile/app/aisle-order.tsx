export { AisleOrderScreen as default } from '@/screens/AisleOrderScreen';
