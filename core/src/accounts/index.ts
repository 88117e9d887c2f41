export * from './handle';
export * from './models';
export * from './pastedToken';
export * from './reconnecting';
