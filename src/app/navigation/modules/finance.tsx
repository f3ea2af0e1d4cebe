import type { ModuleScreens } from '../navigators';

export const financeScreens: ModuleScreens = {};
