// Jest puts this in the package's place in every test.
export { check, PERMISSIONS, request } from '../phoneCamera';
