import type { ModuleScreens } from '../navigators';

export const formScreens: ModuleScreens = {};
