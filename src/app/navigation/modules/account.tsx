import type { ModuleScreens } from '../navigators';

export const accountScreens: ModuleScreens = {};
