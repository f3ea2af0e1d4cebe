import type { ModuleScreens } from '../navigators';

export const taskScreens: ModuleScreens = {};
