export { LanguagesScreen as default } from '../src/screens/languages/LanguagesScreen';
