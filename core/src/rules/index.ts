export * from './caption';
export * from './content';
export * from './limits';
export * from './messages';
export * from './problem';
export * from './publishMode';
export * from './time';
export * from './video';
