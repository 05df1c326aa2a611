export { MacrosScreen as default } from '../src/screens/MacrosScreen';
