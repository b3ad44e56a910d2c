import type { ComponentType } from 'react';
import { AgendaScreen } from '../screens/agenda/AgendaScreen';
import { ChatScreen, ThreadScreen } from '../screens/chat/ChatScreen';
import { CompanyScreen } from '../screens/company/CompanyScreen';
import { ServerScreen } from '../screens/company/ServerScreen';
import { DocumentScreen } from '../screens/documents/DocumentScreen';
import { DocumentSettingsScreen } from '../screens/documents/DocumentSettingsScreen';
import { DocumentsScreen, OwnerDocumentsScreen } from '../screens/documents/DocumentsScreen';
import { DocumentStepScreen } from '../screens/documents/DocumentStepScreen';
import { GloveboxScreen } from '../screens/documents/GloveboxScreen';
import { NewDocumentScreen } from '../screens/documents/NewDocumentScreen';
import { RenewManyScreen } from '../screens/documents/RenewManyScreen';
import { ExpenseFormScreen } from '../screens/expenses/ExpenseFormScreen';
import { HistoryScreen } from '../screens/expenses/HistoryScreen';
import { FineFormScreen } from '../screens/fines/FineFormScreen';
import { FineScreen } from '../screens/fines/FineScreen';
import { FinesScreen } from '../screens/fines/FinesScreen';
import { FineStepScreen } from '../screens/fines/FineStepScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { CorrectReportScreen } from '../screens/incidents/CorrectReportScreen';
import { IncidentScreen } from '../screens/incidents/IncidentScreen';
import { IncidentsScreen } from '../screens/incidents/IncidentsScreen';
import { ReportScreen } from '../screens/incidents/ReportScreen';
import { NewReadingScreen } from '../screens/maintenance/NewReadingScreen';
import { PlanFormScreen } from '../screens/maintenance/PlanFormScreen';
import { PlanScreen } from '../screens/maintenance/PlanScreen';
import { PlansScreen } from '../screens/maintenance/PlansScreen';
import { ReadingsScreen } from '../screens/maintenance/ReadingsScreen';
import { DeletionRequestsScreen } from '../screens/members/DeletionRequestsScreen';
import { ErasureScreen } from '../screens/members/ErasureScreen';
import { InviteScreen } from '../screens/members/InviteScreen';
import { MemberScreen } from '../screens/members/MemberScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { PoliciesScreen } from '../screens/policies/PoliciesScreen';
import { PolicyAcksScreen } from '../screens/policies/PolicyAcksScreen';
import { PolicyFormScreen } from '../screens/policies/PolicyFormScreen';
import { PolicyScreen } from '../screens/policies/PolicyScreen';
import { OutboxScreen } from '../screens/profile/OutboxScreen';
import { PasswordScreen } from '../screens/profile/PasswordScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { NewRequestScreen } from '../screens/requests/NewRequestScreen';
import { RequestScreen } from '../screens/requests/RequestScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { RequestStepScreen } from '../screens/requests/steps/RequestStepScreen';
import { NewTicketScreen } from '../screens/support/NewTicketScreen';
import { TicketScreen } from '../screens/support/TicketScreen';
import { TicketsScreen } from '../screens/support/TicketsScreen';
import { VehicleFormScreen } from '../screens/vehicles/VehicleFormScreen';
import { VehicleScreen } from '../screens/vehicles/VehicleScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import { WorkshopFormScreen } from '../screens/workshops/WorkshopFormScreen';
import { WorkshopsScreen } from '../screens/workshops/WorkshopsScreen';
import type { STACK_ROUTES, TAB_ROUTES } from './routes';

export const TAB_SCREENS: Record<keyof typeof TAB_ROUTES, ComponentType> = {
  Home: HomeScreen,
  Requests: RequestsScreen,
  Documents: DocumentsScreen,
  Chat: ChatScreen,
  Notifications: NotificationsScreen,
};

export const STACK_SCREENS: Record<keyof typeof STACK_ROUTES, ComponentType> = {
  NewRequest: NewRequestScreen,
  Request: RequestScreen,
  RequestStep: RequestStepScreen,
  Agenda: AgendaScreen,
  Workshops: WorkshopsScreen,
  WorkshopForm: WorkshopFormScreen,
  Plans: PlansScreen,
  PlanForm: PlanFormScreen,
  Plan: PlanScreen,
  Readings: ReadingsScreen,
  NewReading: NewReadingScreen,
  Glovebox: GloveboxScreen,
  NewDocument: NewDocumentScreen,
  DocumentSettings: DocumentSettingsScreen,
  RenewMany: RenewManyScreen,
  OwnerDocuments: OwnerDocumentsScreen,
  Document: DocumentScreen,
  DocumentStep: DocumentStepScreen,
  Import: ImportScreen,
  Vehicles: VehiclesScreen,
  VehicleForm: VehicleFormScreen,
  Vehicle: VehicleScreen,
  History: HistoryScreen,
  ExpenseForm: ExpenseFormScreen,
  Fines: FinesScreen,
  FineForm: FineFormScreen,
  Fine: FineScreen,
  FineStep: FineStepScreen,
  Incidents: IncidentsScreen,
  Report: ReportScreen,
  CorrectReport: CorrectReportScreen,
  Incident: IncidentScreen,
  Thread: ThreadScreen,
  Policies: PoliciesScreen,
  PolicyForm: PolicyFormScreen,
  Policy: PolicyScreen,
  PolicyAcks: PolicyAcksScreen,
  Tickets: TicketsScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
  Members: MembersScreen,
  Invite: InviteScreen,
  Member: MemberScreen,
  DeletionRequests: DeletionRequestsScreen,
  Erasure: ErasureScreen,
  Company: CompanyScreen,
  Server: ServerScreen,
  NotificationSettings: NotificationSettingsScreen,
  Profile: ProfileScreen,
  Password: PasswordScreen,
  Outbox: OutboxScreen,
};
