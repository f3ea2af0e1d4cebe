import type { ModuleScreens } from '../navigators';

export const companyScreens: ModuleScreens = {};
