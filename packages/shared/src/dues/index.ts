export * from './arrears';
export * from './charges';
export * from './grid';
export * from './pasted-list';
export * from './payments';
export * from './rates';
export * from './settlement';
export * from './share-charges';
