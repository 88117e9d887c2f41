export * from './labels';
export * from './mediaFilter';
export * from './models';
export * from './refusals';
export * from './shapes';
