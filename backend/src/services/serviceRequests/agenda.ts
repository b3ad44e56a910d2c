import { mondayOf, weekFrom, type agendaEndpoint } from '@corporate-car/domain/agenda';
import { addDays, startOfDay } from '@corporate-car/domain/dates';
import { agendaCells } from '../../repositories/visits';
import { workshopNames } from '../../repositories/workshops';
import type { Service } from '../shared/service';

export const getAgenda: Service<typeof agendaEndpoint> = async (context, { from = mondayOf(context.today) }) => {
  const { timeZone } = context.company;
  const days = weekFrom(from).map((day) => ({
    day,
    starts: startOfDay(day, timeZone),
    ends: startOfDay(addDays(day, 1), timeZone),
  }));
  const [workshops, cells] = await Promise.all([workshopNames(context), agendaCells(context, days)]);
  return { workshops, cells };
};
