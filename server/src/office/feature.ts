import cookie from '@fastify/cookie';
import staticFiles from '@fastify/static';

import { registerImportStaffRoutes } from '../imports/staffRoutes';
import { registerMediaStaffRoutes } from '../media/staffRoutes';
import { registerOfferStaffRoutes } from '../offers/staffRoutes';
import type { Feature } from '../platform/feature';
import { resolveProjectPath } from '../platform/paths';
import { registerProductStaffRoutes } from '../products/staffRoutes';
import { registerUnmatchedLineRoutes } from '../receipts/unmatchedLineRoutes';
import { registerSessionRoutes } from '../staff/sessionRoutes';
import { registerStaffAccountRoutes } from '../staff/staffRoutes';
import { deleteExpiredStaffSessions } from '../staff/staffSessions';
import { registerStoreStaffRoutes } from '../stores/staffRoutes';
import { registerTillKeyStaffRoutes } from '../till/staffRoutes';
import { exportStaffChanges } from './changeLog';
import { createOfficeRouter } from './officeRouter';
import { programmeRegistrations } from './programmeRoutes';
import { registerReportRoutes } from './staffRoutes';

const registrations = [
  registerImportStaffRoutes,
  registerMediaStaffRoutes,
  registerOfferStaffRoutes,
  registerProductStaffRoutes,
  registerReportRoutes,
  registerStaffAccountRoutes,
  registerStoreStaffRoutes,
  registerTillKeyStaffRoutes,
  registerUnmatchedLineRoutes,
  ...programmeRegistrations,
];

export const officeFeature: Feature = {
  registerRoutes(rootRouter, context) {
    rootRouter.registerScope(router => {
      void router.http.register(cookie);
      void router.http.register(staticFiles, {
        root: resolveProjectPath('office', 'dist'),
        prefix: '/office',
        redirect: true,
        decorateReply: false,
      });
      router.http.addContentTypeParser(
        'application/octet-stream',
        { parseAs: 'buffer' },
        (_request, body, done) => done(null, body),
      );

      registerSessionRoutes(router, context);
      const office = createOfficeRouter(router, context);
      for (const registerRoutes of registrations) {
        registerRoutes(office);
      }
    });
  },
  scheduledTasks: [{ name: 'delete-expired-staff-sessions', run: deleteExpiredStaffSessions }],
  exportMemberData: exportStaffChanges,
};
