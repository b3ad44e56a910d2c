import { comingMoments, VISIT_NOTICE_MS, type reminderEndpoints as api } from '@corporate-car/domain/reminders';
import { documentsToRemindNext } from '../../repositories/documentReminders';
import { visitsAfter } from '../../repositories/visits';
import type { Service } from '../shared/service';

export const listComingReminders: Service<typeof api.coming> = async (context) => {
  const { now, actor, company } = context;
  const [documents, visits] = await Promise.all([
    documentsToRemindNext(context, 500),
    visitsAfter(context, new Date(now.getTime() + VISIT_NOTICE_MS), 100),
  ]);
  return {
    items: comingMoments({
      documents,
      visits: visits.filter((visit) => visit.scheduled),
      prefs: actor.notifPrefs,
      now,
      timeZone: company.timeZone,
    }),
  };
};
