-- A filter that few rows pass has an index in its list's order, or its page would cost a walk through the whole list.
CREATE INDEX notifications_by_category ON notifications (user_id, category, seq);
CREATE INDEX expenses_by_category ON expenses (company_id, category, date, seq);
CREATE INDEX support_tickets_by_status ON support_tickets (company_id, status, updated_at, id);

CREATE INDEX users_by_role_and_name ON users (company_id, role, lower(display_name), id);
CREATE INDEX users_by_status_and_name ON users (company_id, status, lower(display_name), id);

DROP INDEX documents_watched;
CREATE INDEX documents_watched ON documents (company_id, ends_on, id) WHERE watched;
CREATE INDEX documents_by_type ON documents (company_id, type, ends_on, id);
CREATE INDEX documents_watched_by_type ON documents (company_id, type, ends_on, id) WHERE watched;
CREATE INDEX documents_of_drivers ON documents (company_id, ends_on, id) WHERE vehicle_id IS NULL;

-- Each odometer reading looks for the open requests of the car's plans.
CREATE INDEX service_requests_for_plans ON service_requests (vehicle_id, number)
  WHERE plan_ids <> '{}' AND status IN ('new', 'scheduled', 'in_progress');

-- Deleting a vehicle looks for its documents.
CREATE INDEX documents_by_vehicle ON documents (vehicle_id);
