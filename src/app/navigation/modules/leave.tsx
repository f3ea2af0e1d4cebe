import type { ModuleScreens } from '../navigators';

export const leaveScreens: ModuleScreens = {};
