import { mondayOf, weekFrom, type agendaEndpoint } from '@corporate-car/domain/agenda';
import { agendaCells } from '../../repositories/stays';
import { workshopNames } from '../../repositories/workshops';
import type { Service } from '../shared/service';

export const getAgenda: Service<typeof agendaEndpoint> = async (context, { from = mondayOf(context.today) }) => {
  const [workshops, cells] = await Promise.all([workshopNames(context), agendaCells(context, weekFrom(from))]);
  return { workshops, cells };
};
