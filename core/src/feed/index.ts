export * from './draftSlots';
export * from './gridOrder';
export * from './models';
export * from './moveLock';
export * from './moves';
export * from './profile';
