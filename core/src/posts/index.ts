export * from './models';
export * from './postFilter';
export * from './revise';
export * from './status';
