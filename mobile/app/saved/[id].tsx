export { SavedRecipeScreen as default } from '@/screens/SavedRecipeScreen';
