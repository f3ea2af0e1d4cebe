export type { ColorName, Tone } from './colors';
export * from './largeText';
export * from './metrics';
export * from './theme';
export * from './typography';
