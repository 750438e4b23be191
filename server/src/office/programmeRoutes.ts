import { registerDrawStaffRoutes } from '../draws/staffRoutes';
import { registerGameStaffRoutes } from '../game/staffRoutes';
import { registerGiftStaffRoutes } from '../gifts/staffRoutes';
import { registerMemberActionRoutes } from '../members/staffActions';
import { registerMemberStaffRoutes } from '../members/staffRoutes';
import { registerQuizStaffRoutes } from '../quiz/staffRoutes';
import { registerRecipeStaffRoutes } from '../recipes/staffRoutes';

export const programmeRegistrations = [
  registerDrawStaffRoutes,
  registerGameStaffRoutes,
  registerGiftStaffRoutes,
  registerMemberActionRoutes,
  registerMemberStaffRoutes,
  registerQuizStaffRoutes,
  registerRecipeStaffRoutes,
];
