import type { ModuleScreens } from '../navigators';

export const archiveScreens: ModuleScreens = {};
