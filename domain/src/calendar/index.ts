export * from './calendar';
// A named export, which Metro loads on first use. `export *` would load it at launch.
export { moment } from './moment';
