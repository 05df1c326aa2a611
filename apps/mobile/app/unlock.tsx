export { UnlockScreen as default } from '../src/screens/UnlockScreen';
