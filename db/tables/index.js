// Instants are epoch milliseconds, dates are `yyyy-MM-dd` and times of day are `HH:mm`.
export { appointments } from './appointments';
export { doseEvents } from './doseEvents';
export { localValues } from './localValues';
export { measurements } from './measurements';
export { medications } from './medications';
export { users } from './users';
