// The full zone data adds 700 KB to the phone bundle. A test fails before this range runs out.
export { default as moment } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
