import type { ModuleScreens } from '../navigators';

export const homeScreens: ModuleScreens = {};
