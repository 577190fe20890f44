// Importing react-native-maps crashes a browser.
export { Plan as Surface } from './Plan';
