// Jest puts this in the package's place in every test.
export { launchCamera, launchImageLibrary } from '../phoneCamera';
