export { RecipeScreen as default } from '@/screens/RecipeScreen';
