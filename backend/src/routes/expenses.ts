import { expenseEndpoints as api } from '@corporate-car/domain/expenses';
import { FLEET, MANAGERS } from '@corporate-car/domain/members';
import { csvDownload } from '../controllers/downloads';
import * as expenses from '../services/expenses';
import { exportExpenses } from '../services/exports';
import { rawRoute, route } from './route';

export const expenseRoutes = [
  route(api.list, FLEET, expenses.listExpenses),
  rawRoute(api.export, FLEET, csvDownload('expenses', exportExpenses)),
  route(api.get, FLEET, expenses.getExpense),
  route(api.create, MANAGERS, expenses.createExpense),
  route(api.update, MANAGERS, expenses.updateExpense),
  route(api.remove, MANAGERS, expenses.removeExpense),
];
