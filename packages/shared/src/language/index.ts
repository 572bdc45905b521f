export * from './digits';
export * from './direction';
export * from './formats';
export * from './language';
export * from './translate';
