import type { ModuleScreens } from '../navigators';

export const importScreens: ModuleScreens = {};
