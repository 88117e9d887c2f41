export * from './gridOrder';
