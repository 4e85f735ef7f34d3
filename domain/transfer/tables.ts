// One lazy file for both: a library that two share is fetched before Today shows.
export { hoursCsv } from './hoursCsv';
export { readRota } from './rota';
